import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, durations } from '@/design-system';
import type { JobItem, JobProps } from '@/view/elements/job';

import { useItemActions } from '../hooks/useItemActions';

interface UnavailableButtonsProps extends JobProps {
  item: JobItem;
  onDone?: () => void;
}

/** The Substitute and Missing buttons, for a parent row. */
export function UnavailableButtons({ job, item, onDone }: UnavailableButtonsProps): ReactNode {
  const { t } = useTranslation('job');
  const { markItem, openSubstituteEditor } = useItemActions(job.id, item, onDone);

  // Stays pending while the next item appears, so that a double tap does not mark that one too.
  function markMissing(): Promise<void> {
    markItem({ status: 'missing' });
    return new Promise(resolve => setTimeout(resolve, durations.entrance));
  }

  return (
    <>
      <Button
        label={t('item.substitute')}
        variant="secondary"
        size="medium"
        grow
        onPress={openSubstituteEditor}
      />
      <Button
        label={t('item.missing')}
        variant="secondary"
        size="medium"
        grow
        onPress={markMissing}
      />
    </>
  );
}
