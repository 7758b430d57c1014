import { act } from '@testing-library/react-native';

import type { FakeServices } from '../dev/fakes';

export function setConnected(services: FakeServices, isConnected: boolean): Promise<void> {
  return act(async () => services.connectivity.setConnected(isConnected));
}
