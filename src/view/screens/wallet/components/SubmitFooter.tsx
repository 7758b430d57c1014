import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Button, FieldMessage, Note, Stack, type ButtonProps } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';

interface SubmitFooterProps extends ButtonProps {
  errorMessage: string | undefined;
  offlineNote: string;
}

/** The button of an action that moves money, below the reason why it failed or cannot run. */
export function SubmitFooter({
  errorMessage,
  offlineNote,
  ...buttonProps
}: SubmitFooterProps): ReactNode {
  const isOnline = useIsOnline();

  return (
    <Stack gap="sm">
      <FieldMessage error={errorMessage} />
      {!isOnline && !errorMessage && <Note centered icon={WifiOff} text={offlineNote} />}
      <Button {...buttonProps} />
    </Stack>
  );
}
