import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '../icons';
import { useTheme } from '../theme';
import { radii, spacing } from '../tokens';
import type { ButtonAction } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';

export const STATUS_ICONS = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export type StatusTone = keyof typeof STATUS_ICONS;

interface BannerProps {
  message: string;
  title?: string;
  /** `danger` has the `alert` role. */
  tone?: StatusTone;
  icon?: IconComponent;
  action?: ButtonAction;
}

/** An inline message that stays until its cause is gone. */
export function Banner({ message, title, tone = 'info', icon, action }: BannerProps): ReactNode {
  const { tones } = useTheme();

  return (
    <Row align="flex-start" style={[styles.banner, { backgroundColor: tones[tone].background }]}>
      <Icon icon={icon ?? STATUS_ICONS[tone]} color={tone} />
      <Stack gap="sm" flex>
        <Stack
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          gap="xxs"
        >
          {title ? (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text>{message}</Text>
        </Stack>
        {action && (
          <Row>
            <TextButton {...action} color={tone} />
          </Row>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.card, borderRadius: radii.button },
});
