import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomClearance, useHeaderClearance, useRefreshControl } from '../hooks';
import { createThemedStyles } from '../theme';
import { radii, sizes, spacing } from '../tokens';
import { ScreenFooter } from './ScreenFooter';

/** Scrolling content extends this far behind the header and footer, past their rounded corners. */
const OVERLAP = radii.floating;
/** Space kept visible below a focused field, for its error or an inline submit button. */
const FOCUSED_FIELD_MARGIN = 2 * sizes.touchTarget;

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays visible above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** Set to false when a child scrolls by itself: a virtualised list, a chat or a map. */
  scroll?: boolean;
  /** Set to false to remove the screen margins and the gap between children. */
  padded?: boolean;
  /** Starts scrolling content at the screen's top edge. See `useHeaderClearance`. */
  extendUnderHeader?: boolean;
  /** Enables pull to refresh while `scroll` is true. */
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** The scaffold of every screen: safe areas, header, keyboard handling, footer and scrolling. */
export function Screen({ scroll = true, ...props }: ScreenProps): ReactNode {
  return scroll ? <ScrollingScreen {...props} /> : <FixedScreen {...props} />;
}

function ScrollingScreen({
  header,
  footer,
  padded = true,
  extendUnderHeader = false,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const clearance = useBottomClearance();
  const headerClearance = useHeaderClearance();
  const refreshControl = useRefreshControl(
    onRefresh,
    extendUnderHeader ? headerClearance : OVERLAP,
  );
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const topOverlap = header && !extendUnderHeader ? OVERLAP : 0;
  const bottomOverlap = footer ? OVERLAP : 0;

  return (
    <View style={styles.screen}>
      {extendUnderHeader && isScrolled && (
        <View
          style={[styles.overlaid, styles.headerBackdrop, { height: headerClearance - OVERLAP }]}
        />
      )}
      <HeaderSlot overlaid={extendUnderHeader}>{header}</HeaderSlot>
      <View style={[styles.body, { marginTop: -topOverlap, marginBottom: -bottomOverlap }]}>
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          refreshControl={refreshControl}
          onScroll={
            extendUnderHeader
              ? event => setIsScrolled(event.nativeEvent.contentOffset.y > headerClearance)
              : undefined
          }
          contentContainerStyle={[
            styles.scrollContent,
            padded && styles.padded,
            {
              paddingTop: topOverlap + (padded ? spacing.md : 0),
              paddingBottom: (footer ? bottomOverlap : clearance) + spacing.lg,
            },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: clearance }}>
          <ScreenFooter onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

function FixedScreen({ header, footer, padded = true, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const clearance = useBottomClearance();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-clearance}
      style={styles.screen}
    >
      <HeaderSlot>{header}</HeaderSlot>
      <View style={[styles.body, padded && styles.padded]}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

function HeaderSlot({
  overlaid,
  children,
}: {
  overlaid?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <View
      style={[styles.headerSlot, overlaid && styles.overlaid, { paddingTop: top + spacing.sm }]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas, overflow: 'hidden' },
  headerSlot: { zIndex: 1, paddingHorizontal: spacing.lg },
  overlaid: { position: 'absolute', top: 0, left: 0, right: 0 },
  headerBackdrop: { zIndex: 1, backgroundColor: colors.canvas },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
