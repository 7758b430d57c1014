import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, Row, Text } from '@/design-system';
import type { AssessmentQuestion } from '@/shared/api';
import type { Artwork } from '@/view/elements';

type Topic = AssessmentQuestion['topic'];

const TOPIC_ARTWORK: Record<Topic, Artwork> = {
  budget_cap: { illustration: 'coin', tone: 'warning' },
  receipts: { illustration: 'receipt', tone: 'accent' },
  substitutes: { illustration: 'basket', tone: 'success' },
  medicine: { illustration: 'pill', tone: 'purple' },
  delivery_code: { illustration: 'key', tone: 'teal' },
  safety: { illustration: 'shield', tone: 'info' },
};

const ALL_TOPICS = Object.keys(TOPIC_ARTWORK) as Topic[];

/** The rules that the assessment asks about, one card per topic. */
export function RuleList({ topics = ALL_TOPICS }: { topics?: Topic[] }): ReactNode {
  const { t } = useTranslation('verification');

  return topics.map(topic => (
    <Card key={topic} gap="sm">
      <Row>
        <IconTile {...TOPIC_ARTWORK[topic]} size={36} />
        <Text variant="title">{t(`assessment.topics.${topic}.title`)}</Text>
      </Row>
      <Text color="textSecondary">{t(`assessment.topics.${topic}.rule`)}</Text>
    </Card>
  ));
}
