import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Illustration, Row, Text } from '@/design-system';
import type { Coordinates } from '@/services';
import type { Neighbourhood } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatDistance, getDistanceMeters } from '@/shared/utils';

/** About 100 m in either direction, at Zambia's latitudes. */
const STEP_DEGREES = 0.0009;
const CENTER_RADIUS_METERS = 50;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const ARROWS = [
  { direction: 'w', icon: ArrowLeft, latDelta: 0, lngDelta: -STEP_DEGREES },
  { direction: 'n', icon: ArrowUp, latDelta: STEP_DEGREES, lngDelta: 0 },
  { direction: 's', icon: ArrowDown, latDelta: -STEP_DEGREES, lngDelta: 0 },
  { direction: 'e', icon: ArrowRight, latDelta: 0, lngDelta: STEP_DEGREES },
] as const;

interface PinArrowsProps {
  pin: Coordinates;
  neighbourhood: Neighbourhood | undefined;
  onChange: (pin: Coordinates) => void;
}

function describePin(pin: Coordinates, neighbourhood: Neighbourhood | undefined): string {
  if (neighbourhood === undefined) {
    return `${pin.lat.toFixed(4)}, ${pin.lng.toFixed(4)}`;
  }
  const { name, lat, lng } = neighbourhood;
  const distanceMeters = getDistanceMeters(neighbourhood, pin);
  if (distanceMeters < CENTER_RADIUS_METERS) {
    return i18n.t('addresses:pin.atCenter', { name });
  }
  const bearingIndex = Math.round(Math.atan2(pin.lng - lng, pin.lat - lat) / (Math.PI / 4));
  return i18n.t('addresses:pin.offsetFromCenter', {
    name,
    distance: formatDistance(distanceMeters),
    direction: i18n.t(`addresses:pin.directions.${COMPASS_POINTS.at(bearingIndex) ?? 'n'}`),
  });
}

/** Moves the pin in a build that has no map. */
export function PinArrows({ pin, neighbourhood, onChange }: PinArrowsProps): ReactNode {
  const { t } = useTranslation('addresses');

  return (
    <>
      <Illustration name="pin" size={52} />
      <Text variant="label" align="center" aria-live="polite">
        {describePin(pin, neighbourhood)}
      </Text>
      <Row gap="sm">
        {ARROWS.map(({ direction, icon, latDelta, lngDelta }) => (
          <IconButton
            key={direction}
            icon={icon}
            label={t('pin.move', { direction: t(`pin.directions.${direction}`) })}
            variant="floating"
            round
            onPress={() => onChange({ lat: pin.lat + latDelta, lng: pin.lng + lngDelta })}
          />
        ))}
      </Row>
    </>
  );
}
