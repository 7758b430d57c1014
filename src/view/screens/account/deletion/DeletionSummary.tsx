import Eraser from 'lucide-react-native/icons/eraser';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader } from '@/design-system';
import type { DeletionState } from '@/shared/api';

import { SummaryHero } from '../components/SummaryHero';

const EFFECTS = [
  { name: 'erased', icon: Eraser, tone: 'danger' },
  { name: 'kept', icon: ReceiptText, tone: 'neutral' },
  { name: 'number', icon: Smartphone, tone: 'accent' },
] as const;

function getStage(state: DeletionState): 'initial' | 'blocked' | 'finishing' {
  if (state.requestedAt === null) {
    return 'initial';
  }
  const isPayoutPending = !state.isCancellable && state.blockers.hasUnresolvedTransfer;
  return state.blockers.isEmpty || isPayoutPending ? 'finishing' : 'blocked';
}

export function DeletionSummary({ state }: { state: DeletionState }): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deletion.stages' });
  const stage = getStage(state);

  return (
    <SummaryHero
      illustration={stage === 'initial' ? 'shield' : 'hourglass'}
      title={t(`${stage}.title`)}
      message={t(`${stage}.message`)}
    />
  );
}

export function DeletionEffects(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deletion.effects' });

  return (
    <>
      <SectionHeader title={t('title')} small />
      <ListGroup>
        {EFFECTS.map(({ name, ...artwork }) => (
          <ListRow
            key={name}
            {...artwork}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.text`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
