import { sendMessageAction } from '@/shared/api/chat/actions';
import { getThread } from '@/shared/api/chat/threadQuery';
import type { AppStore } from '@/shared/redux/store';

import type { HeadlessHandle } from './PreviewHandle';

export function createHeadlessHandle(store: AppStore, renderScreens: () => void): HeadlessHandle {
  const sessionRestoration = new Promise<void>(resolve => {
    store.subscribe(() => store.getState().session.isRestored && resolve());
  });
  return {
    subscribeToThread: async orderId => {
      await sessionRestoration;
      await store.dispatch(getThread.initiate(orderId));
    },
    queueMessages: (orderId, texts) =>
      texts.forEach(text => store.dispatch(sendMessageAction.enqueue({ orderId, text }))),
    renderScreens,
  };
}
