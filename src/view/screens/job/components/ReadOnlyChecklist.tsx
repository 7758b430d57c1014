import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, SectionHeader, Text } from '@/design-system';
import type { JobProps } from '@/view/elements/job';

import { ItemRow } from './ItemRow';

/** The list before and after shopping. A courier's order has no items. */
export function ReadOnlyChecklist({ job }: JobProps): ReactNode {
  const { t } = useTranslation(['job', 'common']);
  if (!job.parties.includes('shopper')) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={t('checklist.readOnlyTitle')}
        trailing={
          <Text color="textSecondary">{t('common:itemCount', { count: job.itemCount })}</Text>
        }
      />
      <ListGroup>
        {job.items.map(item => (
          <ItemRow key={item.id} item={item} />
        ))}
      </ListGroup>
    </>
  );
}
