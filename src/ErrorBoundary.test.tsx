import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('Render failed');
const recordError = jest.fn();
let isBroken: boolean;

function Fallback({ onRestart }: { onRestart: () => void }) {
  return <Button title="Restart" onPress={onRestart} />;
}

function Content() {
  if (isBroken) {
    throw RENDER_ERROR;
  }
  return <Text>Home</Text>;
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
  recordError.mockClear();
  isBroken = true;
  render(
    <ErrorBoundary crashReporter={{ recordError }} Fallback={Fallback}>
      <Content />
    </ErrorBoundary>,
  );
});

test('reports a render error', () => {
  expect(recordError.mock.calls).toEqual([[RENDER_ERROR]]);
});

test('a restart renders the content again', () => {
  isBroken = false;

  fireEvent.press(screen.getByRole('button'));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
