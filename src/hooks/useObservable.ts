import { useSyncExternalStore } from 'react';
import type { Observable } from '../domain/observable';

/** Re-renders the caller on every change of `observable`. */
export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

/** Re-renders the caller only when the primitive that `selectValue` returns changes. */
export function useObservableSelector<Value, Selected extends string | number | boolean | null>(
  observable: Observable<Value>,
  selectValue: (value: Value) => Selected,
): Selected {
  return useSyncExternalStore(observable.subscribe, () => selectValue(observable.getValue()));
}
