import type { ReactNode } from 'react';

import {
  Card,
  IconTile,
  Row,
  Screen,
  Text,
  type IconComponent,
  type IllustrationName,
} from '@/design-system';
import { IntroductionHero, StackHeader } from '@/view/elements';

interface LegalDocumentProps<SectionName extends string> {
  content: {
    title: string;
    subtitle: string;
    summaryTitle: string;
    summary: string;
    sections: Record<SectionName, { title: string; paragraphs: string[] }>;
  };
  illustration: IllustrationName;
  sectionIcons: Record<NoInfer<SectionName>, IconComponent>;
}

export function LegalDocument<SectionName extends string>({
  content,
  illustration,
  sectionIcons,
}: LegalDocumentProps<SectionName>): ReactNode {
  const { title, subtitle, summaryTitle, summary, sections } = content;

  return (
    <Screen header={<StackHeader title={title} subtitle={subtitle} />}>
      <IntroductionHero illustration={illustration} title={summaryTitle} message={summary} />
      {(Object.keys(sections) as SectionName[]).map(name => (
        <Card key={name} gap="sm">
          <Row>
            <IconTile icon={sectionIcons[name]} size={36} />
            <Text role="heading" variant="title" flex>
              {sections[name].title}
            </Text>
          </Row>
          {sections[name].paragraphs.map(paragraph => (
            <Text key={paragraph} color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
