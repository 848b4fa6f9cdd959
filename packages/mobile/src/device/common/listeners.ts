// A set of listeners for one kind of event.
import type { Unsubscribe } from '../types';

export function createListeners<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    add(listener: (value: Value) => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value: Value) {
      listeners.forEach(listener => listener(value));
    },
  };
}
