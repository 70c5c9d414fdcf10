export type Unsubscribe = () => void;

/** A value that changes too often for the Redux store, such as the live frame or the viewport. */
export interface Observable<Value> {
  getValue(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface WritableObservable<Value> extends Observable<Value> {
  /** Stores `value` and notifies the listeners, unless it is identical to the current value. */
  setValue(value: Value): void;
}

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        listeners.forEach(listener => listener(value));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
