/** Returns a function that shares one call of `load`, and calls it again only after a rejection. */
export function memoiseUntilRejected<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | undefined;
  return () =>
    (result ??= load().catch(error => {
      result = undefined;
      throw error;
    }));
}
