import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '@/design-system';
import { useAppNavigation, useUnsavedChangesGuard } from '@/navigation';
import { translateError } from '@/shared/i18n';
import { discardOutboxEntry, selectOutboxEntries, type OutboxEntry } from '@/shared/outbox';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import type { AppThunk } from '@/shared/redux/types';

interface QueuedSaveOptions {
  hasUnsavedChanges: boolean;
  /** Called once the server has accepted the entry. It leaves the screen. */
  onAccepted: () => void;
}

export interface QueuedSave {
  /** Takes the result of an outbox action's `enqueue`. */
  submitEntry: (enqueueEntry: AppThunk<Promise<string>>) => Promise<void>;
  /** Goes back without asking about unsaved changes. */
  leaveScreen: () => void;
  /** Set from `submitEntry` until the server answers. */
  entry: OutboxEntry | undefined;
  errorMessage: string | undefined;
}

/**
 * Saves a form through the outbox, and follows the entry while the screen is open. A refused entry
 * is discarded, because the form still holds its input. Without a network, the screen closes.
 */
export function useQueuedSave({ hasUnsavedChanges, onAccepted }: QueuedSaveOptions): QueuedSave {
  const { t } = useTranslation('vendor');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [entryId, setEntryId] = useState<string>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const entry = useAppSelector(state =>
    selectOutboxEntries(state).find(({ id }) => id === entryId),
  );
  const hasNetwork = useAppSelector(state => state.connection.hasNetwork);
  const disableGuard = useUnsavedChangesGuard(hasUnsavedChanges && entryId === undefined);

  function leaveScreen(): void {
    disableGuard();
    navigation.goBack();
  }

  const followEntry = useEffectEvent(() => {
    if (entry === undefined) {
      disableGuard();
      onAccepted();
    } else if (entry.status === 'refused') {
      setErrorMessage(translateError(entry.error));
      dispatch(discardOutboxEntry(entry.id));
    } else if (!hasNetwork) {
      showToast(t('saving.queued'), 'info');
      leaveScreen();
    } else {
      return;
    }
    setEntryId(undefined);
  });

  // Leaving while unfocused would close the screen above, such as an order opened from an alert.
  useEffect(() => {
    if (entryId !== undefined && isFocused) {
      followEntry();
    }
  }, [entryId, entry?.status, hasNetwork, isFocused]);

  async function submitEntry(enqueueEntry: AppThunk<Promise<string>>): Promise<void> {
    Keyboard.dismiss();
    setErrorMessage(undefined);
    await dispatch(enqueueEntry).then(setEntryId, () => setErrorMessage(t('saving.photoFailed')));
  }

  return { submitEntry, leaveScreen, entry, errorMessage };
}
