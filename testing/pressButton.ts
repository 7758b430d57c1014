import { fireEventAsync, screen } from '@testing-library/react-native';

/** Finds the button named `name`, presses it, and waits for the promise that its handler returns. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}
