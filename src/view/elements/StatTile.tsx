import type { ReactNode } from 'react';

import {
  Card,
  IconTile,
  Row,
  Stack,
  Text,
  useIsCompactLayout,
  type IconComponent,
  type Tone,
} from '@/design-system';

interface StatTileProps {
  icon: IconComponent;
  tone?: Tone;
  value: string | number;
  label: string;
  onPress?: () => void;
}

/** One figure of a dashboard. It shares a `Row` with another. */
export function StatTile({ icon, tone, value, label, onPress }: StatTileProps): ReactNode {
  const isCompact = useIsCompactLayout();

  return (
    <Card flex padding="md" onPress={onPress}>
      <Row gap="sm">
        {!isCompact && <IconTile icon={icon} tone={tone} />}
        <Stack gap="none" flex>
          <Text variant="heading">{value}</Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
