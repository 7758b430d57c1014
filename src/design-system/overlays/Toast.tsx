import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { ToastContainer } from 'react-native-root-toast';

import { Row, STATUS_ICONS, Text } from '../components';
import { createThemedStyles } from '../theme';
import { radii, sizes, spacing, themes } from '../tokens';
import { hideToast, type ToastMessage } from './overlayStore';

const MIN_SUCCESS_DURATION_MS = 2500;
const MIN_DURATION_MS = 5000;
const DURATION_PER_CHARACTER_MS = 60;

/** The message that `showToast` displays. It covers the header, and lets touches through. */
export function Toast({ message, tone }: ToastMessage): ReactNode {
  const styles = useStyles();
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const StatusIcon = STATUS_ICONS[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const durationMs = Math.max(
      tone === 'success' ? MIN_SUCCESS_DURATION_MS : MIN_DURATION_MS,
      message.length * DURATION_PER_CHARACTER_MS,
    );
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [message, tone]);

  return (
    <View style={styles.overlay}>
      <ToastContainer
        visible
        duration={0}
        position={spacing.sm}
        keyboardAvoiding={false}
        opacity={1}
        shadow={false}
        hideOnPress={false}
        containerStyle={[styles.toast, { width }]}
      >
        <Row>
          {/* The toast is dark in both themes. */}
          <StatusIcon size={24} color={themes.dark.colors[tone]} style={styles.icon} />
          <Text variant="bodyMedium" color="white">
            {message}
          </Text>
        </Row>
      </ToastContainer>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    justifyContent: 'center',
    minHeight: sizes.header,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.toast,
    borderRadius: radii.floating,
    boxShadow: shadows.floating,
  },
  icon: { flexShrink: 0 },
}));
