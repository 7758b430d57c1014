import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { requestConfirmation } from '@/design-system';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { selectHasLocationConsent } from '@/shared/api/presence';
import { requestPosition, resolveLocationProblem } from '@/shared/location/locationAccess';
import { selectLocationProblem } from '@/shared/location/locationSlice';
import { useAppDispatch, type RootState } from '@/shared/redux';

/** Returns a function that opens the consent screen if needed, and resolves to the answer. */
export function useLocationConsent(): () => Promise<boolean> {
  const navigation = useAppNavigation();
  const { getState } = useStore<RootState>();

  return async () => {
    if (!selectHasLocationConsent(getState())) {
      navigation.navigate('LocationConsent');
      await new Promise<void>(resolve => {
        const removeListener = navigation.addListener('focus', () => {
          removeListener();
          resolve();
        });
      });
    }
    return selectHasLocationConsent(getState());
  };
}

/**
 * Returns a function that obtains consent and permission, and resolves to whether the position can
 * be shared. It explains any problem in a dialog. Tracking starts when an order needs it.
 */
export function useLocationSharing(): () => Promise<boolean> {
  const { t } = useTranslation('shopper');
  const dispatch = useAppDispatch();
  const { getState } = useStore<RootState>();
  const ensureConsent = useLocationConsent();

  return async () => {
    if (!(await ensureConsent())) {
      return false;
    }
    await dispatch(requestPosition());
    const problem = selectLocationProblem(getState());
    // A phone without a fix indoors gets one on the way.
    if (problem === null || problem === 'timeout') {
      return true;
    }
    const isConfirmed = await requestConfirmation({
      title: t(`problem.${problem}.title`),
      message: t(`problem.${problem}.message`),
      confirmLabel: t(`problem.${problem}.action`),
      icon: MapPinOff,
    });
    return isConfirmed && dispatch(resolveLocationProblem(problem));
  };
}
