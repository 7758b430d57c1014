import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderElement } from '@testing';

import { requestConfirmation, Sheet, showToast } from '.';

function openConfirmation() {
  let result: Promise<boolean> | undefined;
  act(() => {
    result = requestConfirmation({
      title: 'Delete it?',
      message: 'This is final.',
      confirmLabel: 'Delete',
    });
  });
  return result;
}

/** Android delivers hardware back to the topmost modal as `onRequestClose`. */
function pressHardwareBack(dialogTitle: string) {
  fireEvent(screen.getByText(dialogTitle), 'requestClose');
}

async function renderSheet() {
  const onClose = jest.fn();
  await renderElement(<Sheet visible title="Options" onClose={onClose} />);
  return onClose;
}

test('hardware back closes a sheet', async () => {
  const onClose = await renderSheet();

  pressHardwareBack('Options');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a confirmation resolves to true when confirmed', async () => {
  await renderElement(<></>);
  const result = openConfirmation();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  await expect(result).resolves.toBe(true);
  expect(screen.queryByText('Delete it?')).toBeNull();
});

test('hardware back cancels a confirmation and leaves the sheet below it open', async () => {
  const onClose = await renderSheet();
  const result = openConfirmation();

  pressHardwareBack('Delete it?');

  await expect(result).resolves.toBe(false);
  expect(onClose).not.toHaveBeenCalled();
});

test('a toast replaces the previous one', async () => {
  await renderElement(<></>);

  act(() => showToast('Saved'));
  act(() => showToast('Link copied'));

  expect(screen.getByRole('alert')).toHaveTextContent('Link copied');
});
