export { createFakeServices, type FakeServices } from '../dev/fakes';
export { setAppState } from './appState';
export { createDeferred } from './deferred';
export { createErrorResponse, fakeApi, FakeResponse, NETWORK_FAILURE } from './fakeApi';
export { fakeSocket } from './fakeSocket';
export { pressButton } from './pressButton';
export { pressHardwareBack } from './pressHardwareBack';
export { renderAppHook, renderElement, renderScreen } from './render';
export { buildUser, killApp, startTestStore, TEST_TOKEN, type TestApp } from './testStore';
