import { fireEventAsync, screen } from '@testing-library/react-native';

import type { AssessmentAttempt, AssessmentResult } from '@/shared/api';
import { buildVerification } from '@/shared/api/verification.fixtures';
import { fakeApi, killApp, NETWORK_FAILURE, pressButton, renderScreen } from '@testing';

import { DETAILS, renderApplication } from './application.fixtures';
import { ShopperApplicationScreen } from './ApplicationScreens';

const ANSWERS_ROUTE = 'PUT /verification/assessments/:id/answers';
const ATTEMPT: AssessmentAttempt = {
  id: 'attempt-1',
  questions: [
    { topic: 'receipts', text: 'Which total?', options: ['Rounded', 'Exact'] },
    { topic: 'safety', text: 'Share your PIN?', options: ['Never', 'Sometimes'] },
  ],
};

async function selectOption(name: string) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

async function answerQuestions() {
  fakeApi.stub('POST /verification/assessments', ATTEMPT);
  const app = await renderApplication({ step: 'assessment', ...DETAILS });
  await pressButton('Start assessment');
  await selectOption('Exact');
  await pressButton('Next');
  await selectOption('Never');
  return app;
}

async function finishAssessment(result: AssessmentResult) {
  fakeApi.stub(ANSWERS_ROUTE, () => {
    fakeApi.stub('GET /verification', result.verification);
    return result;
  });
  await pressButton('Finish assessment');
}

test('says how many options an unanswered question has', async () => {
  fakeApi.stub('POST /verification/assessments', ATTEMPT);
  await renderApplication({ step: 'assessment', ...DETAILS });

  await pressButton('Start assessment');

  expect(await screen.findByRole('button', { name: 'Choose 1 of 2 answers' })).toBeDisabled();
});

test('sends the chosen options and shows a pass', async () => {
  await answerQuestions();

  const verification = buildVerification({}, { passedScore: 10 });
  await finishAssessment({ score: 10, isPassed: true, missedTopics: [], verification });

  expect(await screen.findByText('You passed')).toBeOnTheScreen();
  expect(fakeApi.getRequests(ANSWERS_ROUTE)).toMatchObject([{ body: { optionIndexes: [1, 0] } }]);
});

test('after the last failed attempt, shows the rules to revise and no retry', async () => {
  await answerQuestions();

  const verification = buildVerification({}, { remainingAttemptCount: 0 });
  await finishAssessment({ score: 7, isPassed: false, missedTopics: ['medicine'], verification });

  expect(await screen.findByText('7 out of 10')).toBeOnTheScreen();
  expect(screen.getByText('Medicine')).toBeOnTheScreen();
  expect(screen.getByText('No tries left today. Come back tomorrow.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
});

test('keeps the answers across a restart', async () => {
  const app = await answerQuestions();

  await renderScreen(ShopperApplicationScreen, { services: await killApp(app) });

  expect(await screen.findByRole('radio', { name: 'Never' })).toBeChecked();
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: 'Exact' })).toBeChecked();
});

test('keeps the answers when marking fails', async () => {
  fakeApi.stub(ANSWERS_ROUTE, NETWORK_FAILURE);
  await answerQuestions();

  await pressButton('Finish assessment');

  expect(await screen.findByText(/^No connection\./)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Never' })).toBeChecked();
});
