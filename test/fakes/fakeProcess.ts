import type { Unsubscribe } from '../../app/services/subscription';

export interface ListenerSet<Listener> {
  subscribe(listener: Listener): Unsubscribe;
  /** Returns the current listeners, oldest first. */
  getListeners(): Listener[];
}

/** Tarn's process. What JavaScript registered dies with it; the rest of a fake's state survives. */
export interface FakeProcess {
  createListenerSet<Listener>(): ListenerSet<Listener>;
  addKillHandler(handler: () => void): void;
  kill(): void;
}

export function createFakeProcess(): FakeProcess {
  const killHandlers: (() => void)[] = [];

  function createListenerSet<Listener>(): ListenerSet<Listener> {
    const listeners = new Set<Listener>();
    killHandlers.push(() => listeners.clear());
    return {
      subscribe(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
      getListeners: () => [...listeners],
    };
  }

  return {
    createListenerSet,
    addKillHandler: (handler) => void killHandlers.push(handler),
    kill: () => killHandlers.forEach((handler) => handler()),
  };
}
