import type { ReactNode } from 'react';

import { Hero, Illustration, Row, Stack, Text, type IllustrationName } from '@/design-system';

interface IntroductionHeroProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export function IntroductionHero({
  illustration,
  title,
  message,
}: IntroductionHeroProps): ReactNode {
  return (
    <Hero gap="sm">
      <Row>
        <Stack flex>
          <Text role="heading" variant="headline" color="onBrand">
            {title}
          </Text>
        </Stack>
        <Illustration name={illustration} size={64} />
      </Row>
      <Text color="onBrandSecondary">{message}</Text>
    </Hero>
  );
}
