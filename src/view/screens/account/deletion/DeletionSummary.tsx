import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionState } from '@/shared/api';
import { IntroductionHero } from '@/view/elements';

function getStage(state: DeletionState): 'initial' | 'blocked' | 'finishing' {
  if (state.requestedAt === null) {
    return 'initial';
  }
  const isPayoutPending = !state.isCancellable && state.blockers.hasUnresolvedTransfer;
  return state.blockers.isEmpty || isPayoutPending ? 'finishing' : 'blocked';
}

export function DeletionSummary({ state }: { state: DeletionState }): ReactNode {
  const { t } = useTranslation('account');
  const stage = getStage(state);

  return (
    <IntroductionHero
      illustration={stage === 'initial' ? 'shield' : 'hourglass'}
      title={t(`deletion.stages.${stage}.title`)}
      message={t(`deletion.stages.${stage}.message`)}
    />
  );
}
