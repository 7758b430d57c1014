import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FieldMessage,
  requestConfirmation,
  Screen,
  showToast,
  SkeletonList,
  Stack,
} from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useAppNavigation } from '@/navigation';
import { api, useGetDeletionStateQuery, type DeletionState } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';
import { QueryView, StackHeader } from '@/view/elements';

import { BlockerList } from './deletion/BlockerList';
import { ClosingPayoutSheet } from './deletion/ClosingPayoutSheet';
import { DeletionEffects } from './deletion/DeletionEffects';
import { DeletionSummary } from './deletion/DeletionSummary';

export function DataDeletionScreen(): ReactNode {
  const { t } = useTranslation('account');
  const query = useGetDeletionStateQuery();
  const Footer = query.currentData?.requestedAt ? PendingRequestFooter : NewRequestFooter;

  return (
    <Screen
      header={<StackHeader title={t('deletion.title')} subtitle={t('deletion.subtitle')} />}
      footer={hasAction(query.currentData) && <Footer state={query.currentData} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonList heroHeight={130} rowCount={3} />}>
        {state => (
          <>
            <DeletionSummary state={state} />
            {!state.blockers.isEmpty && <BlockerList state={state} />}
            <DeletionEffects />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function hasAction(state: DeletionState | undefined): state is DeletionState {
  return (
    state !== undefined &&
    (state.requestedAt === null || state.isCancellable || state.isClosingPayoutDue)
  );
}

function NewRequestFooter({ state }: { state: DeletionState }): ReactNode {
  const { t } = useTranslation('account');
  const request = useOnlineAction(api.endpoints.requestDeletion);

  async function confirmRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('deletion.confirm.title'),
      message: t(
        state.blockers.isEmpty ? 'deletion.confirm.immediate' : 'deletion.confirm.blocked',
      ),
      confirmLabel: t('deletion.confirm.action'),
      destructive: true,
    });
    if (isConfirmed && (await request.run({})).ok) {
      showToast(t('deletion.requested'));
    }
  }

  return (
    <Stack gap="sm">
      <FieldMessage error={request.errorMessage} />
      <Button label={t('deletion.request')} variant="danger" onPress={confirmRequest} />
    </Stack>
  );
}

function PendingRequestFooter({ state }: { state: DeletionState }): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const cancellation = useOnlineAction(api.endpoints.cancelDeletion);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const amountNgwee = state.blockers.availableNgwee;

  async function cancelRequest(): Promise<void> {
    if ((await cancellation.run({})).ok) {
      showToast(t('deletion.cancelled'));
      navigation.goBack();
    }
  }

  return (
    <Stack gap="sm">
      <FieldMessage error={cancellation.errorMessage} />
      {state.isClosingPayoutDue && (
        <Button
          label={t('deletion.payout.open', { amount: formatKwacha(amountNgwee) })}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      {state.isCancellable && (
        <Button label={t('deletion.cancel')} variant="secondary" onPress={cancelRequest} />
      )}
      <ClosingPayoutSheet
        visible={isSheetVisible && state.isClosingPayoutDue}
        amountNgwee={amountNgwee}
        onClose={() => setIsSheetVisible(false)}
      />
    </Stack>
  );
}
