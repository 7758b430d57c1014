import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/design-system';
import { useGetVerificationQuery, type Application, type Verification } from '@/shared/api';
import { getApplicationStage, type ApplicationPurpose } from '@/shared/api/verification';
import { QueryView, StackHeader } from '@/view/elements';

import { ApplicationForm } from './components/ApplicationForm';
import { ApplicationStatus } from './components/ApplicationStatus';
import { useApplicationDraft } from './hooks/useApplicationDraft';

/** Any approved application grants the badge, so one that is approved or in review stands for it. */
function findApplication(
  verification: Verification,
  purpose: ApplicationPurpose,
): Application | null {
  const { badge, courier, shopper } = verification;
  const candidates = purpose === 'badge' ? [badge, shopper, courier] : [];

  return (
    candidates.find(application => application?.status === 'approved') ??
    candidates.find(application => application?.status === 'submitted') ??
    verification[purpose]
  );
}

function ApplicationScreen({ purpose }: { purpose: ApplicationPurpose }): ReactNode {
  const { t } = useTranslation('verification');
  const query = useGetVerificationQuery();
  const draftStore = useApplicationDraft();
  const verification = query.currentData;
  const application = verification ? findApplication(verification, purpose) : null;
  const stage = getApplicationStage(application);

  // Driven by the server's state, so that the draft is also erased after a lost response.
  useEffect(() => {
    if (stage !== 'open' && draftStore?.draft.purpose === purpose) {
      draftStore.clearDraft();
    }
  }, [draftStore, purpose, stage]);

  if (application && stage !== 'open') {
    return (
      <ApplicationStatus
        purpose={purpose}
        application={application}
        stage={stage}
        onRefresh={query.refetch}
      />
    );
  }
  if (verification && draftStore) {
    return <ApplicationForm purpose={purpose} verification={verification} {...draftStore} />;
  }
  return (
    <Screen header={<StackHeader title={t(`titles.${purpose}`)} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function ShopperApplicationScreen(): ReactNode {
  return <ApplicationScreen purpose="shopper" />;
}

export function CourierApplicationScreen(): ReactNode {
  return <ApplicationScreen purpose="courier" />;
}

export function IdentityVerificationScreen(): ReactNode {
  return <ApplicationScreen purpose="badge" />;
}
