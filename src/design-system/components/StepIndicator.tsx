import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { radii } from '../tokens';
import { Row } from './Stack';

interface StepIndicatorProps {
  /** The current step, counted from 1. */
  step: number;
  stepCount: number;
}

/** Progress through a multi-step form, as one segment per step. */
export function StepIndicator({ step, stepCount }: StepIndicatorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row accessible role="progressbar" aria-label={t('stepProgress', { step, stepCount })} gap="xs">
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reached]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.accentMuted },
  reached: { backgroundColor: colors.accent },
}));
