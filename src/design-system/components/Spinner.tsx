import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme';

interface SpinnerProps {
  /** The accessible name; defaults to "Loading". */
  label?: string;
  size?: 'small' | 'large';
}

/** Progress of an action of unknown duration. Content that is loading uses a skeleton. */
export function Spinner({ label, size = 'small' }: SpinnerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return <ActivityIndicator aria-label={label ?? t('loading')} size={size} color={colors.accent} />;
}
