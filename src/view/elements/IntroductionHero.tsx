import type { ReactNode } from 'react';

import {
  Hero,
  Illustration,
  Row,
  Stack,
  Text,
  useIsCompactLayout,
  type IllustrationName,
} from '@/design-system';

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
  const titleVariant = useIsCompactLayout() ? 'heading' : 'headline';

  return (
    <Hero gap="sm">
      <Row>
        <Stack flex>
          <Text role="heading" variant={titleVariant} color="onBrand">
            {title}
          </Text>
        </Stack>
        <Illustration name={illustration} size={64} />
      </Row>
      <Text color="onBrandSecondary">{message}</Text>
    </Hero>
  );
}
