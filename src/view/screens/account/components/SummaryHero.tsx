import type { ReactNode } from 'react';

import { Hero, Illustration, Row, Stack, Text, type IllustrationName } from '@/design-system';

interface SummaryHeroProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function SummaryHero({ illustration, title, message }: SummaryHeroProps): ReactNode {
  return (
    <Hero>
      <Row>
        <Stack gap="xs" flex>
          <Text role="heading" variant="heading" color="onBrand">
            {title}
          </Text>
          <Text color="onBrandSecondary">{message}</Text>
        </Stack>
        <Illustration name={illustration} size={64} />
      </Row>
    </Hero>
  );
}
