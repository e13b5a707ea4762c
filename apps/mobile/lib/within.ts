export class TimedOut extends Error {}

/** Rejects with `TimedOut` unless the answer comes in time. The work behind it goes on. */
export function within<T>(ms: number, answer: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimedOut(`No answer in ${ms} ms`)),
      ms,
    );
    answer.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
