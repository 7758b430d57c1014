import Ban from 'lucide-react-native/icons/ban';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from './components/LegalDocument';

const SECTION_ICONS = {
  account: UserRound,
  orders: ReceiptText,
  refunds: Undo2,
  earning: HandCoins,
  wallet: Wallet,
  prohibited: Ban,
  problems: LifeBuoy,
};

export function TermsScreen(): ReactNode {
  const { t } = useTranslation('account');
  const content = t('terms', { returnObjects: true });

  return <LegalDocument content={content} illustration="handshake" sectionIcons={SECTION_ICONS} />;
}
