import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Note, Row, spacing, TextButton } from '@/design-system';
import { useAppNavigation } from '@/navigation';

/** The links are separate views because nested text cannot have hit slop. */
export function LegalLinks(): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();

  return (
    <Row gap="none" justify="center" wrap style={styles.sentence}>
      <Note text={t('signIn.legalPrefix')} />
      <TextButton
        role="link"
        variant="captionBold"
        label={t('signIn.terms')}
        onPress={() => navigation.navigate('Terms')}
      />
      <Note text={t('signIn.legalConjunction')} />
      <TextButton
        role="link"
        variant="captionBold"
        label={t('signIn.privacyNotice')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  sentence: { columnGap: 3, paddingVertical: spacing.xs },
});
