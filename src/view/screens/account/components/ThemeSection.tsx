import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SectionHeader, SegmentedControl } from '@/design-system';
import { useThemePreference } from '@/hooks/useThemePreference';

export function ThemeSection(): ReactNode {
  const { t } = useTranslation('account');
  const [preference, setPreference] = useThemePreference();

  return (
    <>
      <SectionHeader title={t('profile.appearance')} small />
      <Card padding="xs">
        <SegmentedControl
          label={t('profile.appearance')}
          options={[
            { value: 'system', label: t('profile.themes.system'), icon: Smartphone },
            { value: 'light', label: t('profile.themes.light'), icon: Sun },
            { value: 'dark', label: t('profile.themes.dark'), icon: Moon },
          ]}
          value={preference}
          onChange={setPreference}
        />
      </Card>
    </>
  );
}
