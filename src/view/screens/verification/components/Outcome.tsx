import type { ReactNode } from 'react';

import { Badge, IconTile, SuccessMark, type IllustrationName, type Tone } from '@/design-system';
import { CenteredHeadline } from '@/view/elements';

interface OutcomeProps {
  /** Without one, a success mark is shown. */
  illustration?: IllustrationName;
  tone: Tone;
  badgeLabel: string;
  title: string;
  message: string;
}

/** The centred result of an assessment or an application. */
export function Outcome({
  illustration,
  tone,
  badgeLabel,
  title,
  message,
}: OutcomeProps): ReactNode {
  const artwork = (
    <>
      {illustration ? (
        <IconTile illustration={illustration} tone={tone} size={104} round />
      ) : (
        <SuccessMark />
      )}
      <Badge label={badgeLabel} tone={tone} />
    </>
  );

  return <CenteredHeadline artwork={artwork} title={title} message={message} />;
}
