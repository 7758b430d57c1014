import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, Stack, Text, useIsCompactLayout, type ButtonProps } from '@/design-system';
import { formatKwacha } from '@/shared/utils';

interface TotalFooterProps {
  caption: string;
  amountNgwee: number;
  /** Greys out an amount that is being recalculated. */
  isStale?: boolean;
  action: ButtonProps;
}

/** An amount beside the screen's main action. */
export function TotalFooter({
  caption,
  amountNgwee,
  isStale,
  action,
}: TotalFooterProps): ReactNode {
  const isCompact = useIsCompactLayout();

  return (
    <Row wrap>
      <Stack accessible gap="none" style={!isCompact && styles.amount}>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text
          variant={isCompact ? 'heading' : 'headline'}
          color={isStale ? 'textTertiary' : 'text'}
        >
          {formatKwacha(amountNgwee)}
        </Text>
      </Stack>
      <Button
        {...action}
        size={isCompact ? 'medium' : 'large'}
        trailingIcon={isCompact ? undefined : (action.trailingIcon ?? ArrowRight)}
        grow
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { minWidth: 96 },
});
