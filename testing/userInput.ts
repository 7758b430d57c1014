import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Finds the button named `name`, presses it, and waits for the promise that its handler returns. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

/** Emits the event that Android sends to `BackHandler`. */
export async function pressHardwareBack(): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Fills the `PhotoField` named `label` from the camera. */
export async function takePhoto(label: string): Promise<void> {
  await pressButton(`Add photo: ${label}`);
  await pressButton('Take photo');
  await pressButton('Use photo');
}
