/** A value with subscribers, in the shape that useSyncExternalStore expects. */
export function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;

  return {
    getValue: () => value,
    setValue(newValue) {
      value = newValue;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);

      return () => listeners.delete(listener);
    }
  };
}
