import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton, Row, Text } from '../components';
import { createThemedStyles } from '../theme';
import { durations, radii, spacing } from '../tokens';
import { ModalWindow } from './ModalWindow';
import { OverlayHost } from './OverlayProvider';

const DISMISS_DRAG_DISTANCE = 90;
const SLIDE_TIMING = { duration: durations.transition };

export interface SheetProps {
  visible: boolean;
  /** Called by the close button, hardware back, a press outside and a downward drag. */
  onClose: () => void;
  title: string;
  description?: string;
  /** Actions that stay visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A modal bottom sheet as tall as its content. Its children are unmounted while it is hidden. */
export function Sheet({ visible, ...panelProps }: SheetProps): ReactNode {
  return (
    <ModalWindow label={panelProps.title} visible={visible} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
      {visible && <OverlayHost />}
    </ModalWindow>
  );
}

function SheetPanel({
  onClose,
  title,
  description,
  footer,
  children,
}: Omit<SheetProps, 'visible'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(useWindowDimensions().height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const insetStyle = { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom };

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_TIMING));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(event => {
      offsetY.set(Math.max(0, event.translationY));
    })
    .onEnd(event => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
      // `onClose` may leave the sheet open, so the panel always returns to its resting position.
      offsetY.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      pointerEvents="box-none"
      style={styles.container}
    >
      <Animated.View style={[styles.panel, insetStyle, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row>
              <Text role="heading" variant="heading" flex>
                {title}
              </Text>
              <IconButton icon={X} label={t('actions.close')} size={36} round onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
          {description ? <Text color="textSecondary">{description}</Text> : null}
          {children}
        </ScrollView>
        {footer ? <View style={[styles.section, styles.footer]}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.xs },
}));
