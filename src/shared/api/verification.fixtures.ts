import type { Application, Verification } from '@/shared/api';

export function buildApplication(overrides: Partial<Application> = {}): Application {
  return {
    id: 'application-1',
    status: 'submitted',
    canApply: false,
    submittedAt: '2026-03-04T08:00:00Z',
    reviewedAt: null,
    reviewNote: null,
    reapplyAt: null,
    ...overrides,
  };
}

export const APPROVED_APPLICATION = buildApplication({
  status: 'approved',
  reviewedAt: '2026-03-05T08:00:00Z',
});

export const REJECTED_APPLICATION = buildApplication({
  status: 'rejected',
  reviewedAt: '2026-03-05T08:00:00Z',
  reviewNote: 'The back of your NRC is blurred.',
  reapplyAt: '2026-04-03T22:00:00Z',
});

export function buildVerification(
  overrides: Partial<Verification> = {},
  assessmentOverrides: Partial<Verification['assessment']> = {},
): Verification {
  return {
    shopper: null,
    courier: null,
    badge: null,
    isIdentityRequired: true,
    isUnderAge: false,
    minimumAge: 18,
    assessment: {
      questionCount: 10,
      passScore: 8,
      remainingAttemptCount: 3,
      passedScore: null,
      ...assessmentOverrides,
    },
    ...overrides,
  };
}
