import { useEffect, useRef } from 'react';

/** Calls `onChange` after each render in which `value` changed, but not after the first. */
export function useOnChange<Value>(value: Value, onChange: (previousValue: Value) => void): void {
  const previousValueRef = useRef(value);
  useEffect(() => {
    const previousValue = previousValueRef.current;
    previousValueRef.current = value;
    if (previousValue !== value) {
      onChange(previousValue);
    }
  });
}
