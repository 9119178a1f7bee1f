/** Returns a function that starts each operation after the previous one has succeeded or failed. */
export function createSerialQueue(): <Result>(operation: () => Promise<Result>) => Promise<Result> {
  let lastOperation: Promise<unknown> = Promise.resolve();

  return (operation) => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
