import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ToastContainer } from 'react-native-root-toast';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row, STATUS_ICONS, Text } from '../components';
import { createThemedStyles } from '../theme';
import { radii, spacing, themes } from '../tokens';
import { hideToast, type ToastMessage } from './overlayStore';

/** Clears a footer above the tab bar, and a footer with two buttons. */
const BOTTOM_OFFSET = 168;
const MIN_SUCCESS_DURATION_MS = 2500;
const MIN_DURATION_MS = 5000;
const DURATION_PER_CHARACTER_MS = 60;

/** The message that `showToast` displays. */
export function Toast({ message, tone }: ToastMessage): ReactNode {
  const styles = useStyles();
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const insets = useSafeAreaInsets();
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
    <ToastContainer
      visible
      duration={0}
      position={-(BOTTOM_OFFSET + Math.max(keyboardHeight, insets.bottom))}
      keyboardAvoiding={false}
      opacity={1}
      shadow={false}
      hideOnPress={false}
      onPress={hideToast}
      containerStyle={styles.toast}
    >
      <Row gap="sm">
        {/* The toast is dark in both themes. */}
        <StatusIcon size={20} color={themes.dark.colors[tone]} style={styles.icon} />
        <Text variant="bodyMedium" color="white">
          {message}
        </Text>
      </Row>
    </ToastContainer>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toast: {
    maxWidth: 288,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.toast,
    borderRadius: radii.button,
    boxShadow: shadows.floating,
  },
  icon: { flexShrink: 0 },
}));
