export { createFakeServices, type FakeServices } from '../dev/fakes';
export { setAppState } from './appState';
export { setConnected } from './connectivity';
export { createDeferred } from './deferred';
export { createErrorResponse, fakeApi, FakeResponse, NETWORK_FAILURE } from './fakeApi';
export { fakeSocket } from './fakeSocket';
export { renderAppHook, renderElement, renderScreen } from './render';
export { buildUser, killApp, startTestStore, TEST_TOKEN, type TestApp } from './testStore';
export { fillField, pressButton, pressHardwareBack, takePhoto } from './userInput';
