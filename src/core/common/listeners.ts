export type Unsubscribe = () => void;

/** A set of callbacks. `subscribe` and `emit` are safe to pass around unbound. */
export interface Listeners<TArguments extends unknown[]> {
  subscribe: (listener: (...args: TArguments) => void) => Unsubscribe;
  emit: (...args: TArguments) => void;
}

export function createListeners<TArguments extends unknown[] = []>(): Listeners<TArguments> {
  // Replaced on every change, so a listener may subscribe or unsubscribe during emit.
  let listeners: ((...args: TArguments) => void)[] = [];
  return {
    subscribe(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter((candidate) => candidate !== listener);
      };
    },
    emit(...args) {
      for (const listener of listeners) listener(...args);
    },
  };
}
