import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { Icon, Illustration, type IllustrationName } from '../icons';
import { spacing, type TextVariant } from '../tokens';
import { Card } from './Card';

interface SelectableProps {
  title: string;
  selected: boolean;
  onPress: () => void;
}

interface SelectableCardProps extends SelectableProps {
  titleVariant?: TextVariant;
  description?: string;
  leading?: ReactNode;
}

/** A full-width radio option with a title, a description and a selection mark. */
export function SelectableCard({
  title,
  titleVariant = 'title',
  description,
  leading,
  selected,
  ...cardProps
}: SelectableCardProps): ReactNode {
  return (
    <Card {...cardProps} role="radio" aria-checked={selected} highlighted={selected}>
      <Row>
        {leading}
        <Stack gap="xxs" flex>
          <Text variant={titleVariant}>{title}</Text>
          {description ? <Text color="textSecondary">{description}</Text> : null}
        </Stack>
        <Icon
          icon={selected ? CircleCheck : Circle}
          color={selected ? 'accent' : 'textSecondary'}
          size={24}
        />
      </Row>
    </Card>
  );
}

interface SelectableTileProps extends SelectableProps {
  illustration: IllustrationName;
}

/** A compact radio option that shares a `Row` with its alternatives. */
export function SelectableTile({
  title,
  illustration,
  selected,
  ...cardProps
}: SelectableTileProps): ReactNode {
  return (
    <Card
      {...cardProps}
      role="radio"
      aria-checked={selected}
      highlighted={selected}
      gap="xs"
      style={styles.tile}
    >
      <Illustration name={illustration} size={44} />
      <Text variant="labelSmall" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
  },
});
