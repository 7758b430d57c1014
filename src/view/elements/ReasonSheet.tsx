import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ChipRow, Sheet, TextField, type SheetProps } from '@/design-system';

/** With a preset before it, the text stays within the API's 300 characters. */
const MAX_DETAILS_LENGTH = 220;

interface ReasonSheetProps extends Omit<SheetProps, 'footer' | 'children'> {
  /** The presets, in the user's words. */
  reasons: readonly string[];
  confirmLabel: string;
  /** Receives the preset, the typed text, or both. The caller closes the sheet on success. */
  onConfirm: (reason: string) => unknown;
  /** Lets the user confirm without a reason, which passes an empty string. */
  optional?: boolean;
  errorMessage?: string;
}

/** Confirms a destructive action and asks why. */
export function ReasonSheet({
  reasons,
  confirmLabel,
  onConfirm,
  optional = false,
  errorMessage,
  ...sheetProps
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation('orders');
  const [preset, setPreset] = useState<string | null>(null);
  const [details, setDetails] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const reason = [preset, details.trim()].filter(Boolean).join('. ');
  const isValid = optional || reason !== '';

  const submitReason = (): unknown => {
    setIsSubmitted(true);
    return isValid ? onConfirm(reason) : undefined;
  };

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button label={confirmLabel} variant="danger" onPress={submitReason} />
        </>
      }
    >
      <ChipRow
        label={t('reasonSheet.presets')}
        options={reasons.map(label => ({ label, value: label }))}
        value={preset}
        onChange={value => setPreset(value === preset ? null : value)}
        wrap
      />
      <TextField
        label={t('reasonSheet.details')}
        value={details}
        onChangeText={setDetails}
        maxLength={MAX_DETAILS_LENGTH}
        multiline
        error={isSubmitted && !isValid ? t('reasonSheet.required') : undefined}
      />
    </Sheet>
  );
}
