import type { LocalImage } from '@/services';
import type { AssessmentAttempt, Identity } from '@/shared/api';
import type { UploadedMedia } from '@/shared/api/media';
import type { ApplicationPurpose } from '@/shared/api/verification';

export type StepName = 'intro' | 'details' | 'photos' | 'assessment' | 'review';

export const PHOTO_NAMES = ['nrcFront', 'nrcBack', 'selfie'] as const;
export type PhotoName = (typeof PHOTO_NAMES)[number];

/** A photo stays on the device only until the server has it. */
export interface DraftPhoto {
  pendingImage?: LocalImage;
  media?: UploadedMedia;
}

export interface OpenAttempt extends AssessmentAttempt {
  questionIndex: number;
  optionIndexes: number[];
}

/** An unsent application. There is one per user, so its identity data serves every purpose. */
export interface ApplicationDraft extends Partial<Record<PhotoName, DraftPhoto>> {
  purpose?: ApplicationPurpose;
  step?: StepName;
  dob?: string;
  nrcNumber?: string;
  attempt?: OpenAttempt;
  hasAndroidPhone?: boolean;
}

/** Returns the identity to submit, or undefined while `draft` lacks a part of it. */
export function buildIdentity(draft: ApplicationDraft): Identity | undefined {
  const { dob, nrcNumber } = draft;
  const [nrcFrontId, nrcBackId, selfieId] = PHOTO_NAMES.map(name => draft[name]?.media?.id);

  return dob && nrcNumber && nrcFrontId && nrcBackId && selfieId
    ? { dob, nrcNumber, nrcFrontId, nrcBackId, selfieId }
    : undefined;
}
