import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/design-system';
import { getFirstName } from '@/view/elements';
import type { JobProps } from '@/view/elements/job';

/** Where the customer wants a request bought. */
export function StoreRow({ job }: JobProps): ReactNode {
  const { t } = useTranslation(['job', 'common']);
  const { preferredStore, storeType } = job;
  const name = getFirstName(job.customer);

  return (
    storeType && (
      <ListRow
        icon={Store}
        tone="purple"
        title={preferredStore || t(`store.any.${storeType}`)}
        subtitle={t(preferredStore ? 'store.preferred' : 'store.noPreference', {
          name,
          storeType: t(`common:storeTypes.${storeType}`),
        })}
      />
    )
  );
}
