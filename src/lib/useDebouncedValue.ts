import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

const TYPING_DEBOUNCE_MS = 350;

/** Returns `value` once it has stopped changing. An object needs a stable identity. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, TYPING_DEBOUNCE_MS), []);
  useEffect(() => {
    scheduleUpdate(value);
    return () => scheduleUpdate.cancel();
  }, [value, scheduleUpdate]);
  return debouncedValue;
}
