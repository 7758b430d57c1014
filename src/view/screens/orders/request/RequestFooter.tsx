import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, Stack, Text, useIsCompactLayout } from '@/design-system';
import type { RequestQuote } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';

interface RequestFooterProps {
  quote: RequestQuote | undefined;
  hasQuoteFailed: boolean;
  isLastStep: boolean;
  onContinue: () => unknown;
}

/** The request's cost beside the button that completes the current step. */
export function RequestFooter({
  quote,
  hasQuoteFailed,
  isLastStep,
  onContinue,
}: RequestFooterProps): ReactNode {
  const { t } = useTranslation(['orders', 'common']);
  const isCompact = useIsCompactLayout();

  return (
    <Row gap="sm" wrap>
      <Stack gap="none">
        <Text
          variant="caption"
          color="textSecondary"
          style={isCompact ? styles.compactCaption : styles.caption}
        >
          {quote
            ? t('request.quote', {
                cap: formatKwacha(quote.totalNgwee - quote.feeNgwee),
                fee: formatKwacha(quote.feeNgwee),
              })
            : t(hasQuoteFailed ? 'request.quoteFailed' : 'request.quotePending')}
        </Text>
        {quote && (
          <Text variant={isCompact ? 'heading' : 'headline'}>{formatKwacha(quote.totalNgwee)}</Text>
        )}
      </Stack>
      <Button
        label={t(isLastStep ? 'request.submit' : 'common:actions.continue')}
        trailingIcon={isLastStep ? undefined : ArrowRight}
        size={isCompact ? 'medium' : 'large'}
        grow
        onPress={onContinue}
      />
    </Row>
  );
}

// The caption wraps at a fixed width, so that the button keeps its size while the user types.
const styles = StyleSheet.create({
  caption: { width: 148 },
  compactCaption: { width: 112 },
});
