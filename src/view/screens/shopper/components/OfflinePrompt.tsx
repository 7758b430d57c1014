import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  IconTile,
  Row,
  Text,
  type IllustrationName,
} from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import { useAppNavigation } from '@/navigation';
import type { WorkRole } from '@/shared/api/presence';
import { resolveLocationProblem } from '@/shared/location/locationAccess';
import { selectLocationProblem } from '@/shared/location/locationSlice';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { formatRelativeTime } from '@/shared/utils';

import type { OnlineSwitch } from '../hooks/useOnlineSwitch';

interface OfflinePromptProps {
  role: WorkRole;
  onlineSwitch: OnlineSwitch;
  /** When the server set the user offline, or null if they went offline themselves. */
  expiredAt: string | null;
  hasJob: boolean;
}

/** Explains why the user is offline against their choice, or else invites them to go online. */
export function OfflinePrompt({
  role,
  onlineSwitch,
  expiredAt,
  hasJob,
}: OfflinePromptProps): ReactNode {
  const { t } = useTranslation('shopper');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const now = useServerNow();
  const problem = useAppSelector(selectLocationProblem);
  const { isConnecting, goOnline } = onlineSwitch;
  const goOnlineAction = { label: t('offline.action'), loading: isConnecting, onPress: goOnline };

  if (problem && !hasJob) {
    return (
      <CauseCard
        illustration="pin"
        title={t(`problem.${problem}.title`)}
        message={t(`problem.${problem}.message`)}
      >
        <Button
          label={t(`problem.${problem}.action`)}
          size="medium"
          loading={isConnecting}
          onPress={async () => (await dispatch(resolveLocationProblem(problem))) && goOnline()}
        />
      </CauseCard>
    );
  }
  if (expiredAt) {
    return (
      <CauseCard
        illustration="battery"
        title={t('expired.title', { age: formatRelativeTime(expiredAt, now) })}
        message={t('expired.message')}
      >
        <Button {...goOnlineAction} variant={hasJob ? 'secondary' : 'primary'} size="medium" />
        <Button
          label={t('expired.action')}
          variant="ghost"
          size="small"
          onPress={() => navigation.navigate('BatteryHelp')}
        />
      </CauseCard>
    );
  }
  return (
    !hasJob && (
      <EmptyState
        illustration="moon"
        title={t('offline.title')}
        message={t(`${role}.offlineMessage`)}
        action={goOnlineAction}
      />
    )
  );
}

interface CauseCardProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  children: ReactNode;
}

function CauseCard({ illustration, title, message, children }: CauseCardProps): ReactNode {
  return (
    <Card>
      <Row>
        <IconTile illustration={illustration} tone="warning" size={48} />
        <Text role="heading" variant="title" flex>
          {title}
        </Text>
      </Row>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Card>
  );
}
