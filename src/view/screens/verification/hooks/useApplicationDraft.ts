import { useCallback, useEffect, useState } from 'react';

import { useCurrentUser } from '@/hooks/useSession';
import { useDeviceServices } from '@/services';

import type { ApplicationDraft } from '../draft';

export const DRAFT_KEY = 'applicationDraft.v1';

export interface DraftStore {
  draft: ApplicationDraft;
  updateDraft: (changes: ApplicationDraft) => void;
  clearDraft: () => void;
}

/** Keeps the draft in the keychain, which sign-out erases. Returns null until it has been read. */
export function useApplicationDraft(): DraftStore | null {
  const { crashReporter, secureStore } = useDeviceServices();
  const isSignedIn = useCurrentUser() !== null;
  const [draft, setDraft] = useState<ApplicationDraft | null>(null);

  useEffect(() => {
    secureStore
      .getItem(DRAFT_KEY)
      .then(json => setDraft(JSON.parse(json ?? '{}') as ApplicationDraft));
  }, [secureStore]);

  useEffect(() => {
    if (draft && isSignedIn) {
      secureStore
        .setItem(DRAFT_KEY, JSON.stringify(draft))
        .catch(error => crashReporter.recordError(error));
    }
  }, [crashReporter, draft, isSignedIn, secureStore]);

  const updateDraft = useCallback(
    (changes: ApplicationDraft) => setDraft(current => ({ ...current, ...changes })),
    [],
  );
  const clearDraft = useCallback(() => setDraft({}), []);

  return draft && { draft, updateDraft, clearDraft };
}
