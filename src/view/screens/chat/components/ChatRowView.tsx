import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, spacing, useIsCompactLayout } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import { formatDay } from '@/shared/utils';
import { CapRaiseCard, SubstituteCard } from '@/view/elements';

import type { ChatRow } from '../rows';
import { MessageBubble } from './MessageBubble';

const MemoizedSubstituteCard = memo(SubstituteCard);
const MemoizedCapRaiseCard = memo(CapRaiseCard);

const DaySeparator = memo(({ time }: { time: string }): ReactNode => {
  return <Badge tone="neutral" label={formatDay(time, useServerNow())} style={styles.day} />;
});

export function ChatRowView({ row }: { row: ChatRow }): ReactNode {
  const isCompact = useIsCompactLayout();

  if (row.type === 'day') {
    return <DaySeparator time={row.time} />;
  }
  if ('content' in row) {
    return (
      <View style={styles.row}>
        <MessageBubble {...row.content} />
      </View>
    );
  }
  const indentStyle = row.order.parties.includes('shopper') ? styles.ownCard : styles.receivedCard;
  return (
    <View style={[styles.row, !isCompact && indentStyle]}>
      {row.type === 'substitute' ? (
        <MemoizedSubstituteCard order={row.order} item={row.item} />
      ) : (
        <MemoizedCapRaiseCard order={row.order} capRaise={row.capRaise} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  ownCard: { paddingLeft: '10%' },
  receivedCard: { paddingRight: '10%' },
  day: { justifyContent: 'center', paddingTop: spacing.xs, paddingBottom: spacing.md },
});
