import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Card,
  Divider,
  IconTile,
  ListGroup,
  ListRow,
  Stack,
  Text,
  Timeline,
  type TimelineStep,
} from '@/design-system';
import type { Dispute } from '@/shared/api';
import { formatDateTime } from '@/shared/utils';
import { describeDisputeOutcome, DISPUTE_TONES, PhotoRow } from '@/view/elements';

const ILLUSTRATIONS = { open: 'lifebuoy', dismissed: 'memo', refunded: 'coin' } as const;

export function DisputeCard({ dispute }: { dispute: Dispute }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { status, resolvedAt } = dispute;
  const role = t(`common:roles.${dispute.reporterRole}`).toLowerCase();

  const steps: TimelineStep[] = [
    {
      title: dispute.isOwn ? t('problem.steps.sent') : t('problem.steps.sentBy', { role }),
      description: formatDateTime(dispute.createdAt),
      state: 'complete',
    },
    { title: t('problem.steps.review'), state: resolvedAt ? 'complete' : 'current', icon: Search },
    {
      title: t('problem.steps.decision'),
      description: resolvedAt ? formatDateTime(resolvedAt) : t('problem.steps.decisionHint'),
      state: resolvedAt ? 'complete' : 'upcoming',
    },
  ];

  return (
    <>
      <Card padding="lg">
        <Stack align="center" gap="sm">
          <IconTile
            round
            illustration={ILLUSTRATIONS[status]}
            tone={DISPUTE_TONES[status]}
            size={64}
          />
          <Text role="heading" variant="heading" align="center">
            {t(`problem.statuses.${status}`)}
          </Text>
          <Text color="textSecondary" align="center">
            {describeDisputeOutcome(dispute)}
          </Text>
        </Stack>
        {dispute.resolutionNote !== null && (
          <Banner title={t('problem.noteTitle')} message={dispute.resolutionNote} />
        )}
        <Divider />
        <Timeline steps={steps} />
      </Card>
      <ListGroup>
        <ListRow title={t(`problem.reasons.${dispute.reason}`)} subtitle={dispute.description} />
        {dispute.photoUrl !== null && (
          <PhotoRow url={dispute.photoUrl} title={t('problem.ownPhoto')} />
        )}
      </ListGroup>
    </>
  );
}
