import { act } from '@testing-library/react-native';

import { notesApi } from '@/shared/api/core/notes.fixtures';
import { createErrorResponse, fakeApi, NETWORK_FAILURE, renderAppHook } from '@testing';

import { useOnlineAction } from './useOnlineAction';

const SAVE_ROUTE = 'PUT /notes/a';

async function renderSaveAction() {
  const { result, services } = await renderAppHook(() =>
    useOnlineAction(notesApi.endpoints.saveNote),
  );
  const saveNote = (text = 'one') => result.current.run({ noteId: 'a', body: { text } });
  return { result, services, saveNote };
}

function countKeys() {
  return new Set(fakeApi.getRequests(SAVE_ROUTE).map(({ headers }) => headers['Idempotency-Key']))
    .size;
}

test('a double tap sends one request and succeeds once', async () => {
  fakeApi.stub(SAVE_ROUTE, { id: 'a' });
  const { saveNote } = await renderSaveAction();

  const results = await act(() => Promise.all([saveNote(), saveNote()]));

  expect(results).toEqual([{ ok: true, data: { id: 'a' } }, { ok: false }]);
  expect(fakeApi.getRequests(SAVE_ROUTE)).toHaveLength(1);
});

test.each([
  ['the same body after a lost response', NETWORK_FAILURE, 'one', 1],
  ['another body after a lost response', NETWORK_FAILURE, 'two', 2],
  ['the same body after a success', {}, 'one', 2],
  ['the same body after a refusal', createErrorResponse(409, 'conflict'), 'one', 2],
])(
  '%s uses the expected number of keys',
  async (_description, response, secondText, expectedKeyCount) => {
    fakeApi.stub(SAVE_ROUTE, response);
    const { saveNote } = await renderSaveAction();

    await act(() => saveNote('one'));
    await act(() => saveNote(secondText));

    expect(fakeApi.getRequests(SAVE_ROUTE)).toHaveLength(2);
    expect(countKeys()).toBe(expectedKeyCount);
  },
);

test('without a network it says "No connection" and sends nothing', async () => {
  const { result, services, saveNote } = await renderSaveAction();
  act(() => services.connectivity.setConnected(false));

  await act(() => saveNote());

  expect(result.current.errorMessage).toMatch(/^No connection/);
  expect(fakeApi.getRequests(SAVE_ROUTE)).toEqual([]);
});
