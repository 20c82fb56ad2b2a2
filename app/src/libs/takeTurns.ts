export type Turn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Makes a runner whose jobs start one after another, whether or not the last one failed. */
export function takeTurns(): Turn {
  let last: Promise<unknown> = Promise.resolve();
  return work => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
