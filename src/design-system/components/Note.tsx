import type { ReactNode } from 'react';

import { Icon, type IconComponent } from '../icons';
import type { ColorName } from '../tokens';
import { Row } from './Stack';
import { Text } from './Text';

interface NoteProps {
  text: string;
  icon?: IconComponent;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
  /** `alert` makes screen readers announce `text` when it appears. */
  role?: 'alert';
}

/** A caption with an optional icon of the same colour. */
export function Note({
  text,
  icon,
  color = 'textSecondary',
  bold = false,
  centered = false,
  role,
}: NoteProps): ReactNode {
  return (
    <Row gap="sm" align="flex-start" justify={centered ? 'center' : 'flex-start'}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text
        role={role}
        aria-live={role && 'polite'}
        variant={bold ? 'captionBold' : 'caption'}
        color={color}
        align={centered && !icon ? 'center' : undefined}
      >
        {text}
      </Text>
    </Row>
  );
}
