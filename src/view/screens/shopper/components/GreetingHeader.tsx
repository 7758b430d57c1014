import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsCompactLayout } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import { useCurrentUser } from '@/hooks/useSession';
import type { WorkRole } from '@/shared/api/presence';
import { getLusakaHour } from '@/shared/utils';
import { TabHeader, UserAvatar } from '@/view/elements';

/** The header has room for "Good afternoon" and a first name of this length. */
const MAX_GREETED_NAME_LENGTH = 8;

interface GreetingHeaderProps {
  role: WorkRole;
  isApproved: boolean;
}

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

export function GreetingHeader({ role, isApproved }: GreetingHeaderProps): ReactNode {
  const { t } = useTranslation(['shopper', 'common']);
  const user = useCurrentUser();
  const period = getDayPeriod(getLusakaHour(useServerNow(60_000)));
  const name = user?.name?.split(' ')[0] ?? '';
  const isCompact = useIsCompactLayout();
  const isShort = isCompact || name.length > MAX_GREETED_NAME_LENGTH;
  const status = isApproved ? t(`${role}.verified`) : t(`common:roles.${role}`);

  return (
    <TabHeader
      leading={user && !isCompact && <UserAvatar user={user} size={44} />}
      title={t(`greeting.${isShort ? 'short' : period}`, { name })}
      subtitle={
        user?.ratingAvg
          ? t('greeting.rated', { status, rating: user.ratingAvg.toFixed(1) })
          : status
      }
    />
  );
}
