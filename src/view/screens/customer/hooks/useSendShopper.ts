import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { useAppDispatch } from '@/shared/redux';
import { requestItemAdded } from '@/shared/redux/requestDraftSlice';

/** Returns the action that opens a new shopping request with `query` added to its list. */
export function useSendShopper(query: string): ButtonAction {
  const { t } = useTranslation('customer');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  return {
    label: t('home.hero.title'),
    onPress: () => {
      if (query) {
        dispatch(requestItemAdded(query));
      }
      navigation.navigate('NewRequest');
    },
  };
}
