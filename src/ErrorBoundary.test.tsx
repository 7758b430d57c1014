import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

function Fallback({ onRestart }: { onRestart: () => void }) {
  return <Button title="Restart" onPress={onRestart} />;
}

test('reports a render error and recovers on restart', () => {
  jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Render failed');
  const recordError = jest.fn();
  let isBroken = true;
  function Content() {
    if (isBroken) {
      throw error;
    }
    return <Text>Home</Text>;
  }

  render(
    <ErrorBoundary crashReporter={{ recordError }} Fallback={Fallback}>
      <Content />
    </ErrorBoundary>,
  );
  expect(recordError.mock.calls).toEqual([[error]]);

  isBroken = false;
  fireEvent.press(screen.getByRole('button'));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});
