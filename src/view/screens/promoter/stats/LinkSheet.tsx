import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LinkStats } from '@/shared/api';

import { SharingSheet } from '../sharing/SharingSheet';
import type { SheetVisibility } from '../sharing/useSheetItem';
import { AvailabilityBadge } from './AvailabilityBadge';
import { CommissionStages, ResultsHero } from './results';

interface LinkSheetProps extends SheetVisibility {
  link: LinkStats;
}

export function LinkSheet({ link, ...visibility }: LinkSheetProps): ReactNode {
  const { t } = useTranslation('promoter', { keyPrefix: 'stats' });
  const { code, product, results, storeName } = link;

  return (
    <SharingSheet
      {...visibility}
      product={{ ...product, storeName, linkUrl: link.url }}
      description={t('linkDescription', { rate: product.commissionPct, code })}
      isShareable={link.availability === 'available'}
    >
      <AvailabilityBadge link={link} />
      <ResultsHero title={t('linkEarned')} results={results} />
      <CommissionStages results={results} />
    </SharingSheet>
  );
}
