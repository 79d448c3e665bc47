import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from './collectionStore';

/** A request from outside the UI to show a screen: a Home press, a notification tap or a block. */
export type LaunchRequest =
  | { type: 'home' }
  | { type: 'habit'; habitId: string }
  | { type: 'focus' }
  | { type: 'blockedApp'; packageName: string };

export interface LaunchRequestState {
  /** Kept until a navigator is ready to show it. */
  pendingRequest: LaunchRequest | null;
  requestCount: number;
}

export interface LaunchRequestStore extends ReadonlyStore<LaunchRequestState> {
  submitRequest(request: LaunchRequest): void;
  clearRequest(): void;
}

export function createLaunchRequestStore(): LaunchRequestStore {
  const { setState, ...store } = createStore<LaunchRequestState>(() => ({
    pendingRequest: null,
    requestCount: 0,
  }));
  return {
    ...store,
    submitRequest: (request) =>
      setState(({ requestCount }) => ({ pendingRequest: request, requestCount: requestCount + 1 })),
    clearRequest: () => setState({ pendingRequest: null }),
  };
}
