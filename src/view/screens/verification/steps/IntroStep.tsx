import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  IconTile,
  ListGroup,
  ListRow,
  Note,
  Screen,
  SectionHeader,
} from '@/design-system';
import { IntroductionHero, ROLE_ARTWORK, StackHeader, type Artwork } from '@/view/elements';

import type { ApplicationFlow, StepProps } from './types';

const REQUIREMENT_ARTWORK = {
  age: { illustration: 'party', tone: 'warning' },
  nrc: { illustration: 'idCard', tone: 'info' },
  selfie: { illustration: 'selfie', tone: 'purple' },
  identityOnFile: { illustration: 'check', tone: 'success' },
  phone: { illustration: 'phone', tone: 'teal' },
  assessment: { illustration: 'clipboard', tone: 'success' },
} satisfies Record<string, Artwork>;

type Requirement = keyof typeof REQUIREMENT_ARTWORK;

function listRequirements({ purpose, verification }: ApplicationFlow): Requirement[] {
  const forEarners: Requirement[] = purpose === 'badge' ? [] : ['age'];
  const forIdentity: Requirement[] = verification.isIdentityRequired
    ? ['nrc', 'selfie']
    : ['identityOnFile'];
  const forShoppers: Requirement[] = purpose === 'shopper' ? ['phone', 'assessment'] : [];
  return [...forEarners, ...forIdentity, ...forShoppers];
}

export function IntroStep({ flow }: StepProps): ReactNode {
  const { t } = useTranslation('verification');
  const { purpose, verification } = flow;
  const { minimumAge, assessment } = verification;
  const rules = { minimumAge, questionCount: assessment.questionCount };
  const isBlockedByAge = verification.isUnderAge && purpose !== 'badge';
  const previousNote = verification[purpose]?.reviewNote;

  return (
    <Screen
      header={<StackHeader title={t(`titles.${purpose}`)} subtitle={t('intro.subtitle')} />}
      footer={
        <Button
          label={t(`intro.${purpose}.action`)}
          trailingIcon={ArrowRight}
          disabled={isBlockedByAge}
          onPress={flow.goToNextStep}
        />
      }
    >
      <IntroductionHero
        illustration={purpose === 'badge' ? 'shield' : ROLE_ARTWORK[purpose].illustration}
        title={t(`intro.${purpose}.headline`)}
        message={t(`intro.${purpose}.message`)}
      />
      {isBlockedByAge && <Banner tone="danger" message={t('errors.under_age', rules)} />}
      {previousNote ? <Banner title={t('status.rejected.note')} message={previousNote} /> : null}
      <SectionHeader title={t('intro.requirementsTitle')} />
      <ListGroup>
        {listRequirements(flow).map(requirement => (
          <ListRow
            key={requirement}
            leading={<IconTile {...REQUIREMENT_ARTWORK[requirement]} size={38} />}
            title={t(`intro.requirements.${requirement}.title`, rules)}
            subtitle={t(`intro.requirements.${requirement}.subtitle`, rules)}
          />
        ))}
      </ListGroup>
      <Note icon={Lock} text={t('privacy')} />
    </Screen>
  );
}
