import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LinkStats } from '@/shared/api';

import { SharingSheet } from '../sharing/SharingSheet';
import type { SheetVisibility } from '../sharing/useSheetItem';
import { AvailabilityBadge } from './AvailabilityBadge';
import { CommissionStages } from './CommissionStages';
import { ResultsHero } from './ResultsHero';

interface LinkSheetProps extends SheetVisibility {
  link: LinkStats;
}

export function LinkSheet({ link, ...visibility }: LinkSheetProps): ReactNode {
  const { t } = useTranslation('promoter');
  const { code, product, results, storeName } = link;

  return (
    <SharingSheet
      {...visibility}
      product={{ ...product, storeName, linkUrl: link.url }}
      description={t('stats.linkDescription', { rate: product.commissionPct, code })}
      isShareable={link.availability === 'available'}
    >
      <AvailabilityBadge link={link} />
      <ResultsHero title={t('stats.linkEarned')} results={results} />
      <CommissionStages results={results} />
    </SharingSheet>
  );
}
