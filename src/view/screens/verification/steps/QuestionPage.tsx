import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FieldMessage,
  Hero,
  ProgressBar,
  Row,
  SelectableCard,
  Stack,
  Text,
  useIsCompactLayout,
} from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { api, type AssessmentQuestion, type AssessmentResult } from '@/shared/api';

import { StepScreen } from '../components/StepScreen';
import type { OpenAttempt } from '../draft';
import type { StepProps } from './types';

interface QuestionPageProps extends StepProps {
  attempt: OpenAttempt;
  question: AssessmentQuestion;
  onMarked: (result: AssessmentResult) => void;
  /** Called on going back from the first question. */
  onExit: () => void;
}

export function QuestionPage({
  flow,
  attempt,
  question,
  onMarked,
  onExit,
}: QuestionPageProps): ReactNode {
  const { t } = useTranslation('verification');
  const submitAssessment = useOnlineAction(api.endpoints.submitAssessment);
  const isCompact = useIsCompactLayout();
  const { questionIndex, optionIndexes } = attempt;
  const questionCount = attempt.questions.length;
  const isLastQuestion = questionIndex === questionCount - 1;
  const isAnswered = optionIndexes[questionIndex] !== undefined;
  const nextLabel = t(isLastQuestion ? 'assessment.finish' : 'assessment.next');
  const progressLabel = t('assessment.progress', { number: questionIndex + 1, questionCount });

  function showQuestion(index: number): void {
    flow.updateDraft({ attempt: { ...attempt, questionIndex: index } });
  }

  function selectOption(optionIndex: number): void {
    const newOptionIndexes = [...optionIndexes];
    newOptionIndexes[questionIndex] = optionIndex;
    flow.updateDraft({ attempt: { ...attempt, optionIndexes: newOptionIndexes } });
  }

  async function submitAnswers(): Promise<void> {
    const { data } = await submitAssessment.run({ attemptId: attempt.id, body: { optionIndexes } });
    if (data) {
      flow.updateDraft({ attempt: undefined });
      onMarked(data);
    }
  }

  return (
    <StepScreen
      flow={flow}
      onBack={questionIndex === 0 ? onExit : () => showQuestion(questionIndex - 1)}
      footer={
        <>
          <FieldMessage error={submitAssessment.errorMessage} />
          <Button
            // On a small screen the last option can be entirely below the fold.
            label={
              isAnswered
                ? nextLabel
                : t('assessment.choose', { optionCount: question.options.length })
            }
            disabled={!isAnswered}
            onPress={isLastQuestion ? submitAnswers : () => showQuestion(questionIndex + 1)}
          />
        </>
      }
    >
      <Hero>
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="labelSmall" color="onBrandSecondary">
            {progressLabel}
          </Text>
          <Text variant="labelSmall" color="gold">
            {t(`assessment.topics.${question.topic}.title`)}
          </Text>
        </Row>
        <ProgressBar
          label={progressLabel}
          progress={(questionIndex + 1) / questionCount}
          color="gold"
          trackColor="onBrandBorder"
        />
        <Text role="heading" variant={isCompact ? 'title' : 'heading'} color="onBrand">
          {question.text}
        </Text>
      </Hero>
      <Stack role="radiogroup" aria-label={question.text}>
        {question.options.map((option, optionIndex) => (
          <SelectableCard
            key={option}
            title={option}
            titleVariant={isCompact ? 'body' : 'bodyLarge'}
            selected={optionIndexes[questionIndex] === optionIndex}
            onPress={() => selectOption(optionIndex)}
          />
        ))}
      </Stack>
    </StepScreen>
  );
}
