import type { ComponentType, ReactNode } from 'react';

import type { Verification } from '@/shared/api';
import type { ApplicationPurpose } from '@/shared/api/verification';

import type { ApplicationDraft, StepName } from '../draft';
import type { DraftStore } from '../hooks/useApplicationDraft';
import { AssessmentStep } from '../steps/AssessmentStep';
import { DetailsStep } from '../steps/DetailsStep';
import { IntroStep } from '../steps/IntroStep';
import { PhotosStep } from '../steps/PhotosStep';
import { ReviewStep } from '../steps/ReviewStep';
import type { StepProps } from '../steps/types';

const STEP_COMPONENTS: Record<StepName, ComponentType<StepProps>> = {
  intro: IntroStep,
  details: DetailsStep,
  photos: PhotosStep,
  assessment: AssessmentStep,
  review: ReviewStep,
};

function listSteps(purpose: ApplicationPurpose, isIdentityRequired: boolean): StepName[] {
  const identitySteps: StepName[] = isIdentityRequired ? ['details', 'photos'] : [];
  const shopperSteps: StepName[] = purpose === 'shopper' ? ['assessment'] : [];
  return ['intro', ...identitySteps, ...shopperSteps, 'review'];
}

/** A stored step no longer applies if the requirements changed after the draft was saved. */
function resolveStep(steps: StepName[], { step = 'intro', dob }: ApplicationDraft): StepName {
  if (step === 'intro' || !steps.includes(step)) {
    return 'intro';
  }
  return steps.includes('details') && !dob ? 'details' : step;
}

interface ApplicationFormProps extends DraftStore {
  purpose: ApplicationPurpose;
  verification: Verification;
}

export function ApplicationForm(props: ApplicationFormProps): ReactNode {
  const { purpose, verification, draft, updateDraft } = props;
  const steps = listSteps(purpose, verification.isIdentityRequired);
  const step = draft.purpose === purpose ? resolveStep(steps, draft) : 'intro';
  const stepNumber = steps.indexOf(step);
  const StepComponent = STEP_COMPONENTS[step];

  return (
    <StepComponent
      flow={{
        ...props,
        stepNumber,
        stepCount: steps.length - 1,
        goToNextStep: () => updateDraft({ purpose, step: steps[stepNumber + 1] }),
        goToPreviousStep: () => updateDraft({ step: steps[stepNumber - 1] }),
      }}
    />
  );
}
