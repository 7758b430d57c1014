import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  CountBadge,
  createThemedStyles,
  Icon,
  radii,
  sizes,
  SlidingCapsule,
  spacing,
  Text,
  Touchable,
  useIsCompactLayout,
} from '@/design-system';

import { TAB_ICONS } from './tabs';
import type { TabScreenDefinition } from './types';

const BAR_MARGIN = spacing.md;
const BAR_PADDING = 6;
/** Keeps a tab with a short label as wide as a touch target. */
const MIN_TAB_WEIGHT = 6;

export const TAB_BAR_CLEARANCE = sizes.tabBar + BAR_MARGIN;

interface TabBarProps extends BottomTabBarProps {
  /** In the order of `state.routes`. */
  tabs: TabScreenDefinition[];
}

/** The floating tab bar. In a compact layout, a tab's width follows the length of its label. */
export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const bottom = insets.bottom + BAR_MARGIN;
  const weights = tabs.map(({ name }) =>
    isCompact ? Math.max(MIN_TAB_WEIGHT, t(`tabs.${name}`).length) : 1,
  );

  function selectTab(name: string, index: number): void {
    const target = state.routes[index]?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <>
      <View style={[styles.backdrop, { height: bottom + sizes.tabBar / 2 }]} />
      <View style={[styles.bar, { bottom }, isCompact && styles.compactBar]}>
        <View role="tablist" style={styles.tabList}>
          <SlidingCapsule
            selectedIndex={state.index}
            segmentWeights={weights}
            borderRadius={isCompact ? radii.tile : radii.card}
          />
          {tabs.map((tab, index) => (
            <TabButton
              key={tab.name}
              tab={tab}
              weight={weights[index]}
              selected={index === state.index}
              onPress={() => selectTab(tab.name, index)}
            />
          ))}
        </View>
      </View>
    </>
  );
}

interface TabButtonProps {
  tab: TabScreenDefinition;
  weight: number | undefined;
  selected: boolean;
  onPress: () => void;
}

function TabButton({ tab, weight, selected, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, useBadgeCount = () => 0 } = tab;
  const count = useBadgeCount();
  const label = t(`tabs.${name}`);
  const color = selected ? 'onAccent' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? t('labelWithCount', { label, count }) : label}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tab, { flex: weight }]}
    >
      <View>
        <Icon icon={TAB_ICONS[name]} color={color} />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <Text variant="tabLabel" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    left: BAR_MARGIN,
    right: BAR_MARGIN,
    height: sizes.tabBar,
    padding: BAR_PADDING,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card + BAR_PADDING,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  compactBar: {
    left: spacing.xs,
    right: spacing.xs,
    padding: 3,
    borderRadius: radii.tile + spacing.xs,
  },
  // Hides the strip of scrolling content that would show below the bar.
  backdrop: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.canvas },
  tabList: { flex: 1, flexDirection: 'row' },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 1 },
  badge: { position: 'absolute', top: -7, left: 16 },
}));
