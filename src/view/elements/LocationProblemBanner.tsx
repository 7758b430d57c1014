import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import { useLocationSharing } from '@/hooks/useLocationSharing';
import { selectHasLocationConsent, selectWorkSummary } from '@/shared/api/presence';
import { resolveLocationProblem } from '@/shared/location/locationAccess';
import { selectLocationProblem, type LocationProblem } from '@/shared/location/locationSlice';
import { useAppDispatch, useAppSelector, type RootState } from '@/shared/redux';

function selectProblem(state: RootState): LocationProblem | 'no_consent' | null {
  if (selectHasLocationConsent(state)) {
    return selectLocationProblem(state);
  }
  return selectWorkSummary(state)?.hasTrackedOrder ? 'no_consent' : null;
}

/** Explains why the position cannot be shared and how to fix it. Otherwise renders nothing. */
export function LocationProblemBanner(): ReactNode {
  const { t } = useTranslation('shopper');
  const dispatch = useAppDispatch();
  const ensureLocationSharing = useLocationSharing();
  const problem = useAppSelector(selectProblem);

  return (
    problem && (
      <Banner
        tone="warning"
        icon={MapPinOff}
        title={t(`problem.${problem}.title`)}
        message={t(`problem.${problem}.message`)}
        action={{
          label: t(`problem.${problem}.action`),
          onPress: () =>
            problem === 'no_consent'
              ? ensureLocationSharing()
              : dispatch(resolveLocationProblem(problem)),
        }}
      />
    )
  );
}
