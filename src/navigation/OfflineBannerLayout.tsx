import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getHitSlop, Icon, Row, spacing, Text, Touchable, useTheme } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { selectOutboxEntries } from '@/shared/outbox';
import { useAppSelector, type RootState } from '@/shared/redux';
import { selectIsOnline } from '@/shared/redux/connectionSlice';

import { openScreen } from './openScreen';

const BANNER_HEIGHT = 32;

function selectRefusedCount(state: RootState): number {
  return selectOutboxEntries(state).filter(({ status }) => status === 'refused').length;
}

/** Returns zero while the outbox drains normally, so that the banner does not flash on each send. */
function selectStalledCount(state: RootState): number {
  const entries = selectOutboxEntries(state);
  const isStalled = !selectIsOnline(state) || entries.some(({ failureCount }) => failureCount > 0);
  return isStalled && state.session.token !== null ? entries.length : 0;
}

/**
 * Shows "No connection" while offline, and a link to the Outbox while it is stalled. The banner's
 * height is added to the top inset.
 */
export function OfflineBannerLayout({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation(['common', 'notifications']);
  const { tones } = useTheme();
  const isOnline = useIsOnline();
  const stalledCount = useAppSelector(selectStalledCount);
  const refusedCount = useAppSelector(selectRefusedCount);
  const insets = useSafeAreaInsets();
  const isVisible = !isOnline || stalledCount > 0;
  const contentInsets = useMemo(
    () => (isVisible ? { ...insets, top: insets.top + BANNER_HEIGHT } : insets),
    [insets, isVisible],
  );
  const tone = isOnline && refusedCount > 0 ? 'danger' : 'warning';
  const bannerStyle = {
    height: contentInsets.top,
    paddingTop: insets.top,
    backgroundColor: tones[tone].background,
  };

  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {isVisible && (
        <Row justify="center" style={[styles.banner, bannerStyle]}>
          {!isOnline && (
            <Row accessible role="status" aria-live="polite" gap="sm">
              <Icon icon={WifiOff} color={tone} size={16} />
              <Text variant="labelSmall" color={tone}>
                {t('offline.title')}
              </Text>
            </Row>
          )}
          {stalledCount > 0 && (
            <Touchable
              role="link"
              hitSlop={getHitSlop(BANNER_HEIGHT)}
              onPress={() => openScreen({ name: 'Outbox' })}
              style={styles.link}
            >
              <Icon icon={refusedCount > 0 ? CircleAlert : Clock} color={tone} size={16} />
              <Text variant="labelSmall" color={tone} numberOfLines={1}>
                {tone === 'danger'
                  ? t('notifications:outbox.attention', { count: refusedCount })
                  : t('notifications:outbox.count', { count: stalledCount })}
              </Text>
              <Icon icon={ChevronRight} color={tone} size={16} />
            </Touchable>
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', top: 0, left: 0, right: 0 },
  link: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    height: BANNER_HEIGHT,
  },
});
