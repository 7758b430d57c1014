import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../icons';
import { createThemedStyles } from '../theme';
import { radii, spacing } from '../tokens';
import { Note } from './Note';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface TimelineStep {
  title: string;
  state: 'complete' | 'current' | 'upcoming' | 'failed';
  description?: string;
  /** Already formatted for display. */
  time?: string;
  /** Shown in the node while `state` is `current`. */
  icon?: IconComponent;
}

/** A vertical sequence of statuses. */
export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
  return (
    <View role="list">
      {steps.map((step, index) => (
        <TimelineRow key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

function TimelineRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, state, description, time, icon = Ellipsis } = step;
  const nodeIcon = { complete: Check, current: icon, upcoming: undefined, failed: X }[state];

  return (
    <Row role="listitem" align="stretch">
      <Stack gap="none" align="center">
        <View
          accessible
          role="img"
          aria-label={t(`timeline.${state}`)}
          style={[styles.node, styles[state]]}
        >
          {nodeIcon && <Icon icon={nodeIcon} color="onAccent" size={14} strokeWidth={2.5} />}
        </View>
        {!isLast && <View style={[styles.connector, state === 'complete' && styles.complete]} />}
      </Stack>
      <Stack gap="xxs" flex style={[styles.content, !isLast && styles.spaced]}>
        <Row>
          <Text
            flex
            variant={state === 'current' || state === 'failed' ? 'label' : 'body'}
            color={state === 'upcoming' ? 'textSecondary' : 'text'}
          >
            {title}
          </Text>
          {time ? <Note text={time} /> : null}
        </Row>
        {description ? <Note text={description} /> : null}
      </Stack>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  node: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radii.pill,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.skeleton },
  complete: { backgroundColor: colors.success },
  current: { backgroundColor: colors.accent },
  upcoming: { backgroundColor: colors.skeleton },
  failed: { backgroundColor: colors.danger },
  content: { paddingTop: spacing.xxs },
  spaced: { paddingBottom: spacing.card },
}));
