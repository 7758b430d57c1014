import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CodeDisplay,
  Divider,
  Hero,
  radii,
  Row,
  Stack,
  Switch,
  Text,
  useIsCompactLayout,
  useTheme,
  type ColorName,
} from '@/design-system';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerNow } from '@/hooks/useServerNow';
import type { DailyTotals } from '@/shared/api';
import { selectTrackingReason, type WorkRole } from '@/shared/api/presence';
import { selectLocationProblem, STALE_POSITION_SECONDS } from '@/shared/location/locationSlice';
import { useAppSelector } from '@/shared/redux';
import { formatKwacha, formatRelativeTime } from '@/shared/utils';

import type { OnlineSwitch } from '../hooks/useOnlineSwitch';

interface PresenceHeroProps {
  role: WorkRole;
  onlineSwitch: OnlineSwitch;
  /** When the server last received a position, as of the last presence response. */
  updatedAt: string | null;
  courierCode: string | null;
  totals: DailyTotals;
}

export function PresenceHero({
  role,
  onlineSwitch,
  updatedAt,
  courierCode,
  totals,
}: PresenceHeroProps): ReactNode {
  const { t } = useTranslation('shopper');
  const { isOnline, isConnecting, goOnline, goOffline } = onlineSwitch;

  return (
    <Hero>
      <Row>
        {isOnline ? (
          <OnlineStatus updatedAt={updatedAt} />
        ) : (
          <OfflineStatus role={role} isConnecting={isConnecting} />
        )}
        <Switch
          label={t('hero.switch')}
          value={isOnline || isConnecting}
          disabled={isConnecting}
          onChange={isOnline ? goOffline : goOnline}
        />
      </Row>
      <Divider color="onBrandBorder" />
      <Row>
        <Metric
          label={t('hero.earnedToday')}
          value={formatKwacha(totals.earnedNgwee)}
          color="gold"
        />
        <Metric label={t('hero.jobsToday')} value={String(totals.jobCount)} color="onBrand" />
      </Row>
      {courierCode && (
        <>
          <Divider color="onBrandBorder" />
          <Stack gap="sm">
            <Text variant="caption" color="onBrandSecondary">
              {t('hero.courierCodeHint')}
            </Text>
            <CodeDisplay label={t('hero.courierCode')} code={courierCode} />
          </Stack>
        </>
      )}
    </Hero>
  );
}

function OnlineStatus({ updatedAt }: Pick<PresenceHeroProps, 'updatedAt'>): ReactNode {
  const { t } = useTranslation('shopper');
  // The foreground service keeps timers running with the screen off.
  const now = useServerNow(useIsForeground() ? 1000 : 60_000);
  const acknowledgedAt = useAppSelector(state => state.location.sharedPosition?.sharedAt ?? 0);
  const sharedAt = Math.max(acknowledgedAt, new Date(updatedAt ?? 0).getTime());
  // A line that wraps as the age grows would move the offers below it.
  const sharedKey = useIsCompactLayout() ? 'hero.sharedShort' : 'hero.shared';
  const isConnected = useIsOnline();
  const isStale = now.getTime() - sharedAt > STALE_POSITION_SECONDS * 1000;

  if (!isConnected) {
    return (
      <Status dotColor="gold" title={t('hero.reconnecting')} detail={t('hero.disconnected')} />
    );
  }
  return (
    <Status
      dotColor={isStale ? 'gold' : 'online'}
      title={t('hero.online')}
      detail={t(isStale ? 'hero.stale' : sharedKey, { age: formatRelativeTime(sharedAt, now) })}
    />
  );
}

function OfflineStatus({
  role,
  isConnecting,
}: {
  role: WorkRole;
  isConnecting: boolean;
}): ReactNode {
  const { t } = useTranslation('shopper');
  // The position is still shared during a job, and while the user is online in the other role.
  const trackingReason = useAppSelector(state =>
    selectLocationProblem(state) ? null : selectTrackingReason(state),
  );

  return isConnecting ? (
    <Status dotColor="gold" title={t('hero.connecting')} detail={t('hero.locating')} />
  ) : (
    <Status
      dotColor="borderStrong"
      title={t('hero.offline')}
      detail={trackingReason ? t(`hero.sharedFor.${trackingReason}`) : t(`${role}.offlineDetail`)}
    />
  );
}

interface StatusProps {
  dotColor: ColorName;
  title: string;
  detail: string;
}

function Status({ dotColor, title, detail }: StatusProps): ReactNode {
  const fill = { backgroundColor: useTheme().colors[dotColor] };
  const titleVariant = useIsCompactLayout() ? 'heading' : 'headline';

  return (
    <Stack gap="xxs" flex>
      <Row gap="sm">
        <View style={[styles.dot, fill]}>
          <View style={[styles.halo, fill]} />
        </View>
        <Text role="heading" aria-live="polite" variant={titleVariant} color="onBrand">
          {title}
        </Text>
      </Row>
      <Text variant="caption" color="onBrandSecondary">
        {detail}
      </Text>
    </Stack>
  );
}

interface MetricProps {
  label: string;
  value: string;
  color: ColorName;
}

function Metric({ label, value, color }: MetricProps): ReactNode {
  return (
    <Stack
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      gap="none"
      style={styles.metric}
    >
      <Text variant="caption" color="onBrandSecondary">
        {label}
      </Text>
      <Text variant="heading" color={color}>
        {value}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1 },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  halo: { position: 'absolute', inset: -4, borderRadius: radii.pill, opacity: 0.28 },
});
