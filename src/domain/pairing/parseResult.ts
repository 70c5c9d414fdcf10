/** The outcome of parsing user input. `message` is shown to the user and names the cause. */
export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string };

export function acceptInput<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

export function rejectInput(message: string): ParseResult<never> {
  return { isValid: false, message };
}
