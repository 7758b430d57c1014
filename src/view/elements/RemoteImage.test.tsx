import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderElement, setConnected, TEST_TOKEN } from '@testing';

import { RemoteImage } from './RemoteImage';

const getSource = () => screen.getByTestId('image').props.source[0];

test('requests a private thumbnail with the session token', async () => {
  await renderElement(<RemoteImage testID="image" url="/media/1" />);

  expect(getSource()).toEqual({
    uri: 'http://api.test/media/1?size=thumbnail',
    headers: { Authorization: `Bearer ${TEST_TOKEN}` },
  });
});

test('requests a public image without the token', async () => {
  await renderElement(<RemoteImage testID="image" url="/media/1" size="full" access="public" />);

  expect(getSource()).toEqual({ uri: 'http://api.test/media/1' });
});

test('shows a local photo without the token', async () => {
  await renderElement(<RemoteImage testID="image" url="file:///documents/1.jpg" />);

  expect(getSource()).toEqual({ uri: 'file:///documents/1.jpg' });
});

test('keeps a sensitive image out of the caches', async () => {
  await renderElement(<RemoteImage testID="image" url="/media/1" access="sensitive" />);

  expect(screen.getByTestId('image')).toHaveProp('cachePolicy', 'none');
});

test('shows the fallback after a failure, until the connection returns', async () => {
  const { services } = await renderElement(
    <RemoteImage testID="image" url="/media/1" fallback={<Text>CM</Text>} />,
  );
  act(() => services.connectivity.setConnected(false));
  fireEvent(screen.getByTestId('image'), 'error', { nativeEvent: { error: 'Offline' } });
  expect(screen.getByText('CM')).toBeOnTheScreen();

  await setConnected(services, true);

  expect(screen.getByTestId('image')).toBeOnTheScreen();
});
