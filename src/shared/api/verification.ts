import { api, type Application, type ApplicationInput, type Verification } from '@/shared/api';
import { startAppListening } from '@/shared/redux/listenerMiddleware';
import type { AppThunk } from '@/shared/redux/types';
import { onSocketEvent } from '@/shared/socket';

export type ApplicationPurpose = ApplicationInput['purpose'];

/** `open` covers a first application, a draft, and a rejection whose waiting period has ended. */
export type ApplicationStage = 'open' | 'submitted' | 'approved' | 'rejected';

export function getApplicationStage(application: Application | null): ApplicationStage {
  return application === null || application.canApply || application.status === 'draft'
    ? 'open'
    : application.status;
}

function cacheVerification(verification: Verification): AppThunk {
  return dispatch => {
    dispatch(api.util.updateQueryData('getVerification', undefined, () => verification));
  };
}

api.enhanceEndpoints({
  endpoints: {
    getVerification: { providesTags: ['Verification'] },
    startAssessment: { invalidatesTags: ['Verification'] },
    submitAssessment: { invalidatesTags: ['Verification'] },
    submitApplication: { invalidatesTags: ['Verification'] },
  },
});

startAppListening({
  matcher: api.endpoints.submitApplication.matchFulfilled,
  effect: ({ payload }, { dispatch }) => dispatch(cacheVerification(payload)),
});

startAppListening({
  matcher: api.endpoints.submitAssessment.matchFulfilled,
  effect: ({ payload }, { dispatch }) => dispatch(cacheVerification(payload.verification)),
});

onSocketEvent('account:updated', (_user, { dispatch }) =>
  dispatch(api.util.invalidateTags(['Verification'])),
);
