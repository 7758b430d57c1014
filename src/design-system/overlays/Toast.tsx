import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ToastContainer } from 'react-native-root-toast';

import { Row, STATUS_ICONS, Text } from '../components';
import { createThemedStyles } from '../theme';
import { radii, spacing, themes } from '../tokens';
import { hideToast, type ToastMessage } from './overlayStore';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 100;
const SUCCESS_DURATION_MS = 2500;
const DEFAULT_DURATION_MS = 5000;

/** The message that `showToast` displays. */
export function Toast({ message, tone }: ToastMessage): ReactNode {
  const styles = useStyles();
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const StatusIcon = STATUS_ICONS[tone];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const durationMs = tone === 'success' ? SUCCESS_DURATION_MS : DEFAULT_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [message, tone]);

  return (
    <ToastContainer
      visible
      duration={0}
      position={-(BOTTOM_OFFSET + keyboardHeight)}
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
