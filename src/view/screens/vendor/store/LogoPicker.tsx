import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Stack, Text, TextButton } from '@/design-system';
import { PhotoCapture, StoreLogo, type StoreCategory } from '@/view/elements';

interface LogoPickerProps {
  /** A media path, or the URI of a photo on this device. */
  logoUrl: string | null;
  category: StoreCategory | null;
  onChange: (logoUrl: string | null) => void;
}

export function LogoPicker({ logoUrl, category, onChange }: LogoPickerProps): ReactNode {
  const { t } = useTranslation(['vendor', 'common']);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  return (
    <Row>
      <StoreLogo store={{ logoUrl, category: category ?? 'other' }} size={64} />
      <Stack gap="xs" flex>
        <Row gap="xl" wrap>
          <TextButton
            label={t(logoUrl ? 'setup.changeLogo' : 'setup.addLogo')}
            onPress={() => setIsCameraOpen(true)}
          />
          {logoUrl ? (
            <TextButton
              label={t('common:actions.remove')}
              color="danger"
              onPress={() => onChange(null)}
            />
          ) : null}
        </Row>
        <Text variant="caption" color="textSecondary">
          {t('setup.logoHint')}
        </Text>
      </Stack>
      <PhotoCapture
        visible={isCameraOpen}
        title={t('setup.logo')}
        onCapture={({ uri }) => onChange(uri)}
        onClose={() => setIsCameraOpen(false)}
      />
    </Row>
  );
}
