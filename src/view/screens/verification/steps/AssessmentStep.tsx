import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldMessage, Note, SectionHeader } from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { api, type AssessmentResult } from '@/shared/api';

import { Outcome } from '../components/Outcome';
import { RuleList } from '../components/RuleList';
import { StepScreen } from '../components/StepScreen';
import { QuestionPage } from './QuestionPage';
import type { StepProps } from './types';

/** The rules, then the questions one at a time, then the result. */
export function AssessmentStep({ flow }: StepProps): ReactNode {
  const { t } = useTranslation(['verification', 'common']);
  const { attempt } = flow.draft;
  const { passScore, passedScore, questionCount } = flow.verification.assessment;
  const [isAnswering, setIsAnswering] = useState(attempt !== undefined);
  const [result, setResult] = useState<AssessmentResult>();
  const question = attempt?.questions[attempt.questionIndex];

  function showQuestions(): void {
    setResult(undefined);
    setIsAnswering(true);
  }

  if (passedScore !== null) {
    return (
      <StepScreen
        flow={flow}
        footer={<Button label={t('common:actions.continue')} onPress={flow.goToNextStep} />}
      >
        <Outcome
          tone="success"
          badgeLabel={t('assessment.score', { score: passedScore, questionCount })}
          title={t('assessment.passedTitle')}
          message={t('assessment.passedMessage')}
        />
        {result && <MissedRules {...result} />}
      </StepScreen>
    );
  }
  if (isAnswering && attempt && question) {
    return (
      <QuestionPage
        key={attempt.questionIndex}
        flow={flow}
        attempt={attempt}
        question={question}
        onMarked={setResult}
        onExit={() => setIsAnswering(false)}
      />
    );
  }
  const footer = <StartFooter flow={flow} isRetry={Boolean(result)} onStarted={showQuestions} />;

  return result ? (
    <StepScreen flow={flow} footer={footer}>
      <Outcome
        illustration="books"
        tone="warning"
        badgeLabel={t('assessment.score', { score: result.score, questionCount })}
        title={t('assessment.failedTitle')}
        message={t('assessment.failedMessage', { passScore })}
      />
      <MissedRules {...result} />
    </StepScreen>
  ) : (
    <StepScreen
      flow={flow}
      heading={{
        title: t('assessment.title'),
        message: t('assessment.message', { passScore, questionCount }),
      }}
      footer={footer}
    >
      <RuleList />
    </StepScreen>
  );
}

function MissedRules({ missedTopics }: AssessmentResult): ReactNode {
  const { t } = useTranslation('verification');

  return missedTopics.length === 0 ? null : (
    <>
      <SectionHeader title={t('assessment.reviewTitle')} />
      <RuleList topics={missedTopics} />
    </>
  );
}

interface StartFooterProps extends StepProps {
  isRetry: boolean;
  onStarted: () => void;
}

function StartFooter({ flow, isRetry, onStarted }: StartFooterProps): ReactNode {
  const { t } = useTranslation('verification');
  const startAssessment = useOnlineAction(api.endpoints.startAssessment);
  const { remainingAttemptCount } = flow.verification.assessment;
  const openAttempt = flow.draft.attempt;
  const newAttemptLabel = t(isRetry ? 'assessment.retry' : 'assessment.start');

  async function startAttempt(): Promise<void> {
    const { data } = await startAssessment.run({});
    if (data) {
      flow.updateDraft({ attempt: { ...data, questionIndex: 0, optionIndexes: [] } });
      onStarted();
    }
  }

  return (
    <>
      <FieldMessage error={startAssessment.errorMessage} />
      <Note
        centered
        text={
          remainingAttemptCount > 0
            ? t('assessment.remaining', { count: remainingAttemptCount })
            : t('assessment.exhausted')
        }
      />
      <Button
        label={openAttempt ? t('assessment.resume') : newAttemptLabel}
        disabled={remainingAttemptCount === 0}
        onPress={openAttempt ? onStarted : startAttempt}
      />
    </>
  );
}
