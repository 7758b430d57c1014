import type { ReactNode } from 'react';

import { Row, Skeleton, SkeletonGroup, Stack } from '@/design-system';

const BUBBLES = [
  { width: '72%', height: 76, justify: 'flex-start' },
  { width: '58%', height: 56, justify: 'flex-end' },
  { width: '64%', height: 150, justify: 'flex-start' },
  { width: '40%', height: 56, justify: 'flex-end' },
  { width: '52%', height: 56, justify: 'flex-start' },
] as const;

export function ChatSkeleton(): ReactNode {
  return (
    <Stack flex justify="flex-end">
      <SkeletonGroup>
        {BUBBLES.map(({ justify, ...size }, index) => (
          <Row key={index} justify={justify}>
            <Skeleton {...size} radius="card" />
          </Row>
        ))}
      </SkeletonGroup>
    </Stack>
  );
}
