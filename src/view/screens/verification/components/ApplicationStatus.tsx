import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListGroup, ListRow, Note, Screen, Text, Timeline } from '@/design-system';
import { openScreen, useAppNavigation } from '@/navigation';
import { WORK_HOME_ROUTES } from '@/navigation/tabs';
import type { Application } from '@/shared/api';
import type { ApplicationPurpose, ApplicationStage } from '@/shared/api/verification';
import { formatDate } from '@/shared/utils';
import { StackHeader } from '@/view/elements';

import { Outcome } from './Outcome';

const STAGE_ARTWORK = {
  submitted: { illustration: 'hourglass', tone: 'warning' },
  approved: { tone: 'success' },
  rejected: { illustration: 'memo', tone: 'danger' },
} as const;

interface ApplicationStatusProps {
  purpose: ApplicationPurpose;
  application: Application;
  stage: Exclude<ApplicationStage, 'open'>;
  onRefresh: () => unknown;
}

export function ApplicationStatus({
  purpose,
  application,
  stage,
  onRefresh,
}: ApplicationStatusProps): ReactNode {
  const { t } = useTranslation(['verification', 'common']);
  const navigation = useAppNavigation();
  const textKey = stage === 'approved' ? (`approved.${purpose}` as const) : stage;

  return (
    <Screen
      header={<StackHeader title={t(`titles.${purpose}`)} />}
      footer={
        stage === 'approved' && purpose !== 'badge' ? (
          <Button
            label={t(`status.approved.${purpose}.action`)}
            onPress={() => openScreen({ name: WORK_HOME_ROUTES[purpose], role: purpose })}
          />
        ) : (
          <Button label={t('common:actions.done')} onPress={navigation.goBack} />
        )
      }
      onRefresh={onRefresh}
    >
      <Outcome
        {...STAGE_ARTWORK[stage]}
        badgeLabel={t(`status.${stage}.label`)}
        title={t(`status.${textKey}.title`)}
        message={t(`status.${textKey}.message`)}
      />
      {stage === 'rejected' ? <Rejection {...application} /> : <ReviewProgress {...application} />}
      <Note icon={Lock} text={t('privacy')} />
    </Screen>
  );
}

function Rejection({ reviewNote, reapplyAt }: Application): ReactNode {
  const { t } = useTranslation('verification');

  return (
    <>
      <Card gap="sm" padding="lg">
        <Note icon={MessageSquareText} text={t('status.rejected.note')} bold />
        <Text variant="bodyLarge">{reviewNote}</Text>
      </Card>
      {reapplyAt ? (
        <ListGroup>
          <ListRow
            icon={CalendarClock}
            title={t('status.rejected.reapply', { date: formatDate(reapplyAt) })}
            subtitle={t('status.rejected.reapplyHint')}
          />
        </ListGroup>
      ) : null}
    </>
  );
}

function ReviewProgress({ submittedAt, reviewedAt }: Application): ReactNode {
  const { t } = useTranslation('verification');

  return (
    <Card padding="lg">
      <Timeline
        steps={[
          {
            title: t('status.timeline.sent'),
            state: 'complete',
            time: submittedAt ? formatDate(submittedAt) : undefined,
          },
          {
            title: t('status.timeline.review'),
            state: reviewedAt ? 'complete' : 'current',
            description: reviewedAt ? undefined : t('status.timeline.reviewHint'),
            icon: Search,
          },
          reviewedAt
            ? {
                title: t('status.timeline.approved'),
                state: 'complete',
                time: formatDate(reviewedAt),
              }
            : { title: t('status.timeline.decision'), state: 'upcoming' },
        ]}
      />
    </Card>
  );
}
