import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

type Listener = (status: AppStateStatus) => void;

const listeners = new Set<Listener>();

beforeEach(() => {
  listeners.clear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await act(async () => listeners.forEach(listener => listener(status)));
}
