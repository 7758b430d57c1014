import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ChipRow,
  Icon,
  ListGroup,
  ListRow,
  Row,
  Screen,
  SectionHeader,
  showToast,
  SkeletonList,
  spacing,
  Text,
  Touchable,
} from '@/design-system';
import { useCurrentRole } from '@/hooks/useSession';
import { useDeviceServices } from '@/services';
import { useGetConfigQuery } from '@/shared/api';
import type { Role } from '@/shared/redux/sessionSlice';
import { formatPhone } from '@/shared/utils';
import { QueryView, StackHeader } from '@/view/elements';

const TOPICS = ['money', 'account', 'orders', 'jobs', 'selling', 'promoting'] as const;

type Topic = (typeof TOPICS)[number];

/** The topic that is listed first, and selected on opening. */
const MAIN_TOPIC_BY_ROLE: Record<Role, Topic> = {
  customer: 'orders',
  shopper: 'jobs',
  courier: 'jobs',
  vendor: 'selling',
  promoter: 'promoting',
};

export function HelpScreen(): ReactNode {
  const { t } = useTranslation('help');
  const mainTopic = MAIN_TOPIC_BY_ROLE[useCurrentRole() ?? 'customer'];
  const topics = [mainTopic, ...TOPICS.filter(name => name !== mainTopic)];
  const [topic, setTopic] = useState(mainTopic);

  return (
    <Screen header={<StackHeader title={t('title')} subtitle={t('subtitle')} />}>
      <SupportContacts />
      <SectionHeader title={t('questions')} />
      <ChipRow
        label={t('questions')}
        options={topics.map(value => ({ value, label: t(`topics.${value}.title`) }))}
        value={topic}
        onChange={setTopic}
      />
      <ListGroup>
        {t(`topics.${topic}.entries`, { returnObjects: true }).map(entry => (
          <QuestionRow key={entry.question} {...entry} />
        ))}
      </ListGroup>
    </Screen>
  );
}

function SupportContacts(): ReactNode {
  const { t } = useTranslation('help');
  const { appLauncher } = useDeviceServices();
  const query = useGetConfigQuery();
  const reportMissingApp = (): void => showToast(t('missingApp'), 'danger');

  return (
    <QueryView query={query} skeleton={<SkeletonList rowCount={2} />}>
      {({ supportPhone, supportEmail }) => (
        <ListGroup>
          <ListRow
            icon={Phone}
            tone="success"
            title={t('call')}
            subtitle={formatPhone(supportPhone)}
            trailing={null}
            onPress={() => appLauncher.openDialer(supportPhone).catch(reportMissingApp)}
          />
          <ListRow
            icon={Mail}
            title={t('email')}
            subtitle={supportEmail}
            trailing={null}
            onPress={() => appLauncher.openUrl(`mailto:${supportEmail}`).catch(reportMissingApp)}
          />
        </ListGroup>
      )}
    </QueryView>
  );
}

function QuestionRow({ question, answer }: { question: string; answer: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <Row>
          <Text variant="label" color={isExpanded ? 'accent' : 'text'} flex>
            {question}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textTertiary" />
        </Row>
      </Touchable>
      {isExpanded && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { paddingVertical: spacing.lg },
  answer: { paddingBottom: spacing.lg },
});
