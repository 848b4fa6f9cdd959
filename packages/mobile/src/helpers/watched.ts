// A value that changes too often for React state, such as what lies under the pointer.
import { useSyncExternalStore } from 'react';

export function createWatched<Value>(value: Value) {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set: (next: Value) => {
      value = next;
      listeners.forEach(listener => listener());
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export type Watched<Value> = ReturnType<typeof createWatched<Value>>;

/** Redraws only when the selected part changes. */
export function useWatched<Value, Part>(
  watched: Watched<Value>,
  select: (value: Value) => Part
) {
  return useSyncExternalStore(watched.subscribe, () => select(watched.get()));
}
