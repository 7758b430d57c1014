import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, SectionHeader } from '@/design-system';
import { getFirstName } from '@/view/elements';
import { isPurchased, type JobProps } from '@/view/elements/job';

import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';

/** The item prices that stand in for a till receipt. Each can be corrected in place. */
export function DeclaredPrices({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const selectedItem = job.items.find(({ id }) => id === selectedItemId);

  return (
    <>
      <Banner message={t('receiptUpload.declarationNote', { name: getFirstName(job.customer) })} />
      <SectionHeader title={t('receiptUpload.itemPrices')} small />
      <ListGroup>
        {job.items.filter(isPurchased).map(item => (
          <ItemRow key={item.id} item={item} onSelect={setSelectedItemId} />
        ))}
      </ListGroup>
      {selectedItem && (
        <ItemSheet job={job} item={selectedItem} onClose={() => setSelectedItemId(null)} />
      )}
    </>
  );
}
