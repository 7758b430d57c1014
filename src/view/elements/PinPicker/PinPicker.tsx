import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Signpost from 'lucide-react-native/icons/signpost';
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  ChipRow,
  createThemedStyles,
  FieldMessage,
  Illustration,
  radii,
  Row,
  Sheet,
  SkeletonList,
  spacing,
  Stack,
  Text,
  useTheme,
} from '@/design-system';
import { useDeviceServices, type Coordinates } from '@/services';
import { useGetConfigQuery, type Neighbourhood } from '@/shared/api';
import { getDistanceMeters } from '@/shared/utils';

import { QueryView } from '../QueryView';
import { PinArrows } from './PinArrows';
import { useDevicePin, type PinProblem } from './useDevicePin';

const MAX_NEIGHBOURHOOD_DISTANCE_METERS = 12_000;

interface PinPickerProps {
  value: Coordinates | null;
  onChange: (pin: Coordinates) => void;
  error?: string;
  /** `focus` opens the neighbourhood list. A form calls it when the pin is its first error. */
  ref?: Ref<{ focus: () => void }>;
}

function findNeighbourhood(pin: Coordinates, areas: Neighbourhood[]): Neighbourhood | undefined {
  return areas
    .filter(area => getDistanceMeters(pin, area) <= MAX_NEIGHBOURHOOD_DISTANCE_METERS)
    .sort((a, b) => getDistanceMeters(pin, a) - getDistanceMeters(pin, b))[0];
}

/** Sets a pin from the device's position or a neighbourhood, and lets the user move it. */
export function PinPicker({ value, onChange, error, ref }: PinPickerProps): ReactNode {
  const { t } = useTranslation('addresses');
  const styles = useStyles();
  const theme = useTheme();
  const { map } = useDeviceServices();
  const configQuery = useGetConfigQuery();
  const { locateDevice, movePin, clearProblem, isLocating, problem } = useDevicePin({
    shouldLocateOnMount: value === null,
    onChange,
  });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const neighbourhoods = configQuery.data?.neighbourhoods ?? [];
  const neighbourhood = value ? findNeighbourhood(value, neighbourhoods) : undefined;
  const needsArea = problem !== null && value === null;
  const hint = t(map.isAvailable ? 'pin.mapHint' : 'pin.arrowHint');

  useImperativeHandle(ref, () => ({ focus: () => setIsSheetVisible(true) }), []);

  return (
    <Stack gap="sm">
      {!needsArea && (
        <View style={styles.frame}>
          {value === null && (
            <>
              <Illustration name="map" size={72} />
              <Text color="textSecondary" align="center">
                {t(isLocating ? 'pin.locating' : 'pin.empty')}
              </Text>
            </>
          )}
          {value && map.isAvailable && (
            <map.PinPickerMap
              value={value}
              onChange={movePin}
              colorScheme={theme.name}
              accessibilityLabel={t('pin.map')}
              style={StyleSheet.absoluteFill}
            />
          )}
          {value && !map.isAvailable && (
            <PinArrows pin={value} neighbourhood={neighbourhood} onChange={movePin} />
          )}
        </View>
      )}
      <FieldMessage error={error} hint={value && !problem ? hint : undefined} />
      {problem && <PinProblemBanner problem={problem} />}
      <Row gap="sm" wrap>
        <Button
          label={t('pin.useLocation')}
          icon={LocateFixed}
          variant="secondary"
          size="small"
          loading={isLocating}
          grow
          onPress={locateDevice}
        />
        <Button
          label={neighbourhood?.name ?? t('pin.chooseArea')}
          aria-label={t('pin.chooseArea')}
          icon={Signpost}
          variant={needsArea ? 'primary' : 'secondary'}
          size="small"
          grow
          onPress={() => setIsSheetVisible(true)}
        />
      </Row>
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('pin.chooseArea')}
        description={t('pin.chooseAreaHint')}
      >
        <QueryView query={configQuery} skeleton={<SkeletonList rowCount={2} />}>
          {config => (
            <ChipRow
              label={t('pin.neighbourhood')}
              options={config.neighbourhoods.map(area => ({ label: area.name, value: area.name }))}
              value={neighbourhood?.name}
              onChange={name => {
                const area = config.neighbourhoods.find(candidate => candidate.name === name);
                setIsSheetVisible(false);
                if (area) {
                  clearProblem();
                  movePin({ lat: area.lat, lng: area.lng });
                }
              }}
              wrap
            />
          )}
        </QueryView>
      </Sheet>
    </Stack>
  );
}

function PinProblemBanner({ problem }: { problem: PinProblem }): ReactNode {
  const { t } = useTranslation(['addresses', 'common']);
  const { appLauncher } = useDeviceServices();
  const settingsPages: Partial<Record<PinProblem, () => Promise<void>>> = {
    permission_denied: () => appLauncher.openAppSettings(),
    gps_off: () => appLauncher.openLocationSettings(),
  };
  const openSettings = settingsPages[problem];

  return (
    <Banner
      tone="warning"
      message={t(`pin.problems.${problem}`)}
      action={openSettings && { label: t('common:actions.openSettings'), onPress: openSettings }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: 228,
    padding: spacing.xl,
    backgroundColor: colors.accentTint,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
}));
