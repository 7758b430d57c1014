import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, EmptyState, IconTile, Row, Text } from '@/design-system';
import type { WorkRole } from '@/shared/api/presence';
import { resolveLocationProblem } from '@/shared/location/locationAccess';
import { selectLocationProblem } from '@/shared/location/locationSlice';
import { useAppDispatch, useAppSelector } from '@/shared/redux';

import type { OnlineSwitch } from '../hooks/useOnlineSwitch';

interface OfflinePromptProps {
  role: WorkRole;
  onlineSwitch: OnlineSwitch;
}

/** Invites the user to go online, or explains why their last attempt failed. */
export function OfflinePrompt({ role, onlineSwitch }: OfflinePromptProps): ReactNode {
  const { t } = useTranslation('shopper');
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectLocationProblem);
  const { isConnecting, goOnline } = onlineSwitch;

  return problem ? (
    <Card>
      <Row>
        <IconTile illustration="pin" tone="warning" size={48} />
        <Text role="heading" variant="title" flex>
          {t(`problem.${problem}.title`)}
        </Text>
      </Row>
      <Text color="textSecondary">{t(`problem.${problem}.message`)}</Text>
      <Button
        label={t(`problem.${problem}.action`)}
        size="medium"
        loading={isConnecting}
        onPress={async () => (await dispatch(resolveLocationProblem(problem))) && goOnline()}
      />
    </Card>
  ) : (
    <EmptyState
      illustration="moon"
      title={t('offline.title')}
      message={t(`${role}.offlineMessage`)}
      action={{ label: t('offline.action'), loading: isConnecting, onPress: goOnline }}
    />
  );
}
