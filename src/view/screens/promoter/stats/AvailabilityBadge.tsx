import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/design-system';
import type { LinkStats } from '@/shared/api';

/** Says why `link` cannot earn now. Renders nothing while it can. */
export function AvailabilityBadge({ link }: { link: LinkStats }): ReactNode {
  const { t } = useTranslation('promoter');

  if (link.availability !== 'available') {
    return <Badge label={t(`stats.availability.${link.availability}`)} tone="warning" />;
  }
  return (
    link.product.commissionPct === 0 && (
      <Badge label={t('stats.availability.noCommission')} tone="warning" />
    )
  );
}
