import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/design-system';
import { useCurrentRole } from '@/hooks/useSession';
import { useAppNavigation } from '@/navigation';
import { WORK_HOME_ROUTES } from '@/navigation/tabs';

/** Returns the button that opens the offers, whichever tab the job was opened from. */
export function useFindJobAction(): ButtonAction {
  const { t } = useTranslation(['job', 'common']);
  const navigation = useAppNavigation();
  const role = useCurrentRole();

  return role === 'shopper' || role === 'courier'
    ? {
        label: t('findAnotherJob'),
        onPress: () => navigation.popTo('Tabs', { screen: WORK_HOME_ROUTES[role] }),
      }
    : { label: t('common:actions.done'), onPress: () => navigation.popToTop() };
}
