import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BillRow, ListRow, Sheet } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import type { StoreDetail } from '@/shared/api';
import { formatDayHours, formatInLusaka, WEEKDAYS, type Weekday } from '@/shared/utils';

import { isTakingOrders } from '../storeStatus';

/** Today's hours. Pressing it shows the whole week. */
export function OpeningHoursRow({ store }: { store: StoreDetail }): ReactNode {
  const { t } = useTranslation(['customer', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const today = formatInLusaka(useServerNow(), 'EEEE').toLowerCase() as Weekday;
  const formatHours = (weekday: Weekday): string =>
    store.hours ? formatDayHours(store.hours[weekday]) : t('common:openingHours.allDay');
  const formatWeekday = (weekday: Weekday): string => {
    const day = t(`common:weekdays.${weekday}`);
    return weekday === today ? t('store.today', { day }) : day;
  };

  return (
    <>
      <ListRow
        icon={Clock}
        tone={isTakingOrders(store) ? 'success' : 'neutral'}
        title={t('store.hours')}
        subtitle={t('store.hoursToday', { hours: formatHours(today) })}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('store.hours')}
      >
        {WEEKDAYS.map(weekday => (
          <BillRow
            key={weekday}
            label={formatWeekday(weekday)}
            value={formatHours(weekday)}
            valueColor={weekday === today ? 'accent' : 'text'}
          />
        ))}
      </Sheet>
    </>
  );
}
