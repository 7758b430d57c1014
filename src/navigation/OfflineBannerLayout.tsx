import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, Icon, Row, Text } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';

const BANNER_HEIGHT = 32;

/** While offline, shows the "No connection" banner and adds its height to the top inset. */
export function OfflineBannerLayout({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: insets.top + BANNER_HEIGHT }),
    [insets, isOnline],
  );

  return (
    <>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {!isOnline && (
        <Row
          accessible
          role="status"
          aria-live="polite"
          gap="sm"
          justify="center"
          style={[styles.banner, { height: contentInsets.top, paddingTop: insets.top }]}
        >
          <Icon icon={WifiOff} color="warning" size={16} />
          <Text variant="labelSmall" color="warning">
            {t('offline.title')}
          </Text>
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: tones.warning.background,
  },
}));
