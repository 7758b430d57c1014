import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ChipRow, FieldMessage, SectionHeader } from '@/design-system';
import type { Coordinates } from '@/services';
import { useGetConfigQuery } from '@/shared/api';
import { useAppDispatch, useAppSelector, type AppThunk } from '@/shared/redux';
import { browsingAreaChanged, type BrowsingArea } from '@/shared/redux/browsingSlice';
import { useDevicePin } from '@/view/elements';

/** Rounds to about 100 m, so that GPS noise does not change the key of the cached lists. */
function buildDeviceArea({ lat, lng }: Coordinates): BrowsingArea {
  return { name: null, lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

function applyDevicePosition(position: Coordinates): AppThunk {
  return (dispatch, getState) => {
    // The customer may have chosen a neighbourhood while the position was being read.
    if (!getState().browsing.area?.name) {
      dispatch(browsingAreaChanged(buildDeviceArea(position)));
    }
  };
}

/** Reads the phone's position if that needs no prompt. Without any area, asks for one. */
export function AreaPrompt({ onChoose }: { onChoose: () => void }): ReactNode {
  const { t } = useTranslation('customer');
  const dispatch = useAppDispatch();
  const area = useAppSelector(state => state.browsing.area);
  const { isLocating } = useDevicePin({
    shouldLocateOnMount: !area?.name,
    onChange: position => dispatch(applyDevicePosition(position)),
  });

  return area || isLocating ? null : (
    <Banner
      icon={MapPinOff}
      title={t('area.promptTitle')}
      message={t('area.promptMessage')}
      action={{ label: t('area.choose'), onPress: onChoose }}
    />
  );
}

/** Sets the browsing area from the phone's position or from the list of neighbourhoods. */
export function AreaOptions({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation('customer');
  const dispatch = useAppDispatch();
  const areaName = useAppSelector(state => state.browsing.area?.name);
  const neighbourhoods = useGetConfigQuery().data?.neighbourhoods ?? [];

  function selectArea(area: BrowsingArea | undefined): void {
    if (area) {
      dispatch(browsingAreaChanged(area));
      onDone();
    }
  }
  const device = useDevicePin({
    shouldLocateOnMount: false,
    onChange: position => selectArea(buildDeviceArea(position)),
  });

  return (
    <>
      <SectionHeader title={t('area.browse')} small />
      <Button
        label={t('area.useLocation')}
        icon={LocateFixed}
        variant="secondary"
        size="medium"
        onPress={device.locateDevice}
      />
      {device.problem && <FieldMessage error={t('area.locationFailed')} />}
      <ChipRow
        wrap
        label={t('area.choose')}
        options={neighbourhoods.map(({ name }) => ({ label: name, value: name }))}
        value={areaName}
        onChange={name => selectArea(neighbourhoods.find(area => area.name === name))}
      />
    </>
  );
}
