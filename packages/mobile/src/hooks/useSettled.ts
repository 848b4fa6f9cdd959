// Follows a value once it has stopped changing.
import { useEffect, useState } from 'react';

export function useSettled<Value>(value: Value, afterMs: number) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), afterMs);
    return () => clearTimeout(timer);
  }, [value, afterMs]);
  return settled;
}
