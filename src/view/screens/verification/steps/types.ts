import type { Verification } from '@/shared/api';
import type { ApplicationPurpose } from '@/shared/api/verification';

import type { DraftStore } from '../hooks/useApplicationDraft';

export interface ApplicationFlow extends DraftStore {
  purpose: ApplicationPurpose;
  verification: Verification;
  /** Counted from 1. The introduction is step 0. */
  stepNumber: number;
  stepCount: number;
  goToNextStep: () => void;
  goToPreviousStep: () => void;
}

export interface StepProps {
  flow: ApplicationFlow;
}
