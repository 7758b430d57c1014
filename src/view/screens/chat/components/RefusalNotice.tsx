import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, Stack, Text } from '@/design-system';
import { useOutboxControls } from '@/hooks/useOutboxControls';
import { translateError } from '@/shared/i18n';

/** Why the server refused a message, and what the user can do about it. */
export function RefusalNotice({ entryId, error }: { entryId: string; error: unknown }): ReactNode {
  const { retry, discard } = useOutboxControls(entryId);

  return (
    <Stack gap="sm" align="flex-end" style={styles.notice}>
      <Text role="alert" variant="caption" color="danger" align="right">
        {translateError(error)}
      </Text>
      <Row gap="sm">
        <Button {...discard} variant="dangerGhost" size="small" />
        <Button {...retry} icon={RotateCw} variant="secondary" size="small" />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { maxWidth: '82%' },
});
