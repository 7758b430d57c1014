import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, FadeInView, ListGroup, Row, SectionHeader, Text } from '@/design-system';
import { SubstituteCard } from '@/view/elements';
import { countItems, type JobProps } from '@/view/elements/job';

import { ItemRow } from './ItemRow';
import { ItemSheet } from './ItemSheet';
import { UnavailableButtons } from './UnavailableButtons';

/** The next item with its three outcomes, open substitutes, and every other item as a row. */
export function Checklist({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const selectedItem = job.items.find(({ id }) => id === selectedItemId);
  const [nextItem, ...laterItems] = job.items.filter(({ status }) => status === 'pending');
  const markedItems = job.items.filter(({ status }) => status !== 'pending');
  const rowItems = [...laterItems, ...markedItems];
  const doneCount = markedItems.length - countItems(job, 'substitute_proposed');

  return (
    <>
      <SectionHeader
        title={t('checklist.title')}
        trailing={
          <Text color="textSecondary">
            {t('checklist.progress', { doneCount, itemCount: job.items.length })}
          </Text>
        }
      />
      {nextItem && (
        <Card highlighted>
          <FadeInView key={nextItem.id}>
            <Text variant="title" aria-live="polite">
              {nextItem.name}
            </Text>
          </FadeInView>
          <Row gap="sm" wrap>
            <Button
              label={t('item.found')}
              icon={Check}
              size="medium"
              grow
              onPress={() => setSelectedItemId(nextItem.id)}
            />
            <UnavailableButtons job={job} item={nextItem} />
          </Row>
        </Card>
      )}
      {markedItems
        .filter(({ status }) => status === 'substitute_proposed')
        .map(item => (
          <SubstituteCard key={item.id} order={job} item={item} />
        ))}
      {rowItems.length > 0 && (
        <ListGroup>
          {rowItems.map(item => (
            <ItemRow key={item.id} item={item} onSelect={setSelectedItemId} />
          ))}
        </ListGroup>
      )}
      {selectedItem && (
        <ItemSheet
          job={job}
          item={selectedItem}
          priceOnly={selectedItem === nextItem}
          onClose={() => setSelectedItemId(null)}
        />
      )}
    </>
  );
}
