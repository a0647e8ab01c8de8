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
      // Every MIDI message passes here. Without a JIT, an iterator doubles the cost of the call.
      const current = listeners;
      for (let index = 0; index < current.length; index++) current[index]?.(...args);
    },
  };
}
