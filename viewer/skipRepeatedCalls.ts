/** Wraps `callback` so that a call with the same arguments as the previous call does nothing. */
export function skipRepeatedCalls<Arguments extends unknown[]>(
  callback: (...values: Arguments) => void,
): (...values: Arguments) => void {
  let previousValues: Arguments | undefined;
  return (...values) => {
    if (!previousValues?.every((value, index) => value === values[index])) {
      previousValues = values;
      callback(...values);
    }
  };
}
