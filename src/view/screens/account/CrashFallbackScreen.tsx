import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Logo, Screen } from '@/design-system';

/** Shown by the error boundary, so it must not depend on navigation. */
export function CrashFallbackScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation('account');

  return (
    <Screen footer={<Button label={t('crash.restart')} icon={RotateCw} onPress={onRestart} />}>
      <Logo />
      <EmptyState
        illustration="tools"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </Screen>
  );
}
