import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from './collectionStore';

/** A request from outside the UI to show a screen: a Home press or a notification tap. */
export type LaunchRequest = { type: 'home' } | { type: 'habit'; habitId: string };

export interface LaunchRequestState {
  /** Kept until a navigator is ready to show it. */
  pendingRequest: LaunchRequest | null;
}

export interface LaunchRequestStore extends ReadonlyStore<LaunchRequestState> {
  submitRequest(request: LaunchRequest): void;
  clearRequest(): void;
}

export function createLaunchRequestStore(): LaunchRequestStore {
  const { setState, ...store } = createStore<LaunchRequestState>(() => ({ pendingRequest: null }));
  return {
    ...store,
    submitRequest: (request) => setState({ pendingRequest: request }),
    clearRequest: () => setState({ pendingRequest: null }),
  };
}
