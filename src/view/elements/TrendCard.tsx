import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, ChipRow, Row, Stack, Text } from '@/design-system';
import type { DailyTotal, GetSalesReportApiArg, Trend } from '@/shared/api';
import { formatInLusaka, formatKwacha } from '@/shared/utils';

import { BarChart, type Bar } from './BarChart';

export type DayCount = GetSalesReportApiArg['dayCount'];

const WEEK_DAY_COUNT = 7;
const DAY_COUNTS: DayCount[] = [WEEK_DAY_COUNT, 30];
/** A larger increase, such as any from zero, is shown in kwacha. */
const MAX_PERCENT = 999;
const DIRECTION_STYLES = {
  more: { icon: TrendingUp, tone: 'success' },
  less: { icon: TrendingDown, tone: 'warning' },
  same: { icon: Equal, tone: 'neutral' },
} as const;

interface TrendCardProps {
  /** Names the amount, such as "Revenue". */
  title: string;
  trend: Trend;
  /** The period that is loading, while `trend` is still the previous one. */
  pendingDayCount?: DayCount;
  onDayCountChange: (dayCount: DayCount) => void;
}

function buildBar({ day, amountNgwee }: DailyTotal, index: number, days: DailyTotal[]): Bar {
  const isWeek = days.length === WEEK_DAY_COUNT;
  // A month is labelled once a week, counted back from the fourth-last day to clear both edges.
  const isLabelled = isWeek || (days.length - index) % WEEK_DAY_COUNT === 4;
  return {
    key: day,
    value: amountNgwee,
    valueLabel: formatKwacha(amountNgwee),
    axisLabel: isLabelled ? formatInLusaka(day, isWeek ? 'EEE' : 'd MMM') : undefined,
  };
}

/** A period's total, its change against the period before, and a chart of its days. */
export function TrendCard({
  title,
  trend,
  pendingDayCount,
  onDayCountChange,
}: TrendCardProps): ReactNode {
  const { t } = useTranslation();
  const { days } = trend;
  const [selectedDay, setSelectedDay] = useState<string>();
  const selected =
    days.find(({ day }) => day === selectedDay) ??
    days.reduce((best, total) => (total.amountNgwee >= best.amountNgwee ? total : best));
  const selectionText = t('trend.day', {
    day: formatInLusaka(selected.day, 'EEE d MMM'),
    amount: formatKwacha(selected.amountNgwee),
    count: selected.orderCount,
  });

  return (
    <Card gap="sm">
      <Row align="flex-start" justify="space-between" gap="xs" wrap>
        <Stack gap="none">
          <Text color="textSecondary">{title}</Text>
          <Text variant="metric">{formatKwacha(trend.amountNgwee)}</Text>
        </Stack>
        <ChipRow
          label={t('trend.period')}
          options={DAY_COUNTS.map(count => ({ value: count, label: t('time.days', { count }) }))}
          value={pendingDayCount ?? DAY_COUNTS.find(count => count === days.length)}
          onChange={onDayCountChange}
          wrap
        />
      </Row>
      <ChangeBadge trend={trend} />
      <BarChart
        label={t('trend.chart', { title })}
        bars={days.map(buildBar)}
        selectedIndex={days.indexOf(selected)}
        selectionText={selectionText}
        onSelect={index => setSelectedDay(days[index]?.day)}
      />
      <Text aria-hidden variant="caption" color="textSecondary" align="center">
        {selectionText}
      </Text>
    </Card>
  );
}

function ChangeBadge({ trend }: { trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const { amountNgwee, previousAmountNgwee, days } = trend;
  const differenceNgwee = amountNgwee - previousAmountNgwee;
  if (amountNgwee === 0 && previousAmountNgwee === 0) {
    return null;
  }
  const percent = Math.round((100 * Math.abs(differenceNgwee)) / previousAmountNgwee);
  const sign = differenceNgwee > 0 ? 'more' : 'less';
  const direction = percent === 0 ? 'same' : sign;
  const label = t(`trend.${direction}`, {
    change: percent > MAX_PERCENT ? formatKwacha(differenceNgwee) : `${percent}%`,
    period: t(days.length === WEEK_DAY_COUNT ? 'trend.previousWeek' : 'trend.previousMonth'),
  });

  return <Badge label={label} {...DIRECTION_STYLES[direction]} />;
}
