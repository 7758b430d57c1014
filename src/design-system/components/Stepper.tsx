import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '../theme';
import { radii } from '../tokens';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  /** Names the buttons: "Decrease LABEL" and "Increase LABEL". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  max?: number;
  /** Width and height of each button. */
  size?: number;
}

/** A quantity between a decrement and an increment button. */
export function Stepper({
  label,
  value,
  onChange,
  max = Infinity,
  size = 36,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row gap="xxs" justify="space-between" style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('stepper.decrease', { label })}
        size={size}
        disabled={value <= 0}
        style={styles.decrement}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="label" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('stepper.increase', { label })}
        variant="primary"
        size={size}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { borderRadius: radii.input, backgroundColor: colors.inset },
  decrement: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  value: { minWidth: 32 },
}));
