/** Runs one job at a time. Each owner has one place in the line, so that many jobs of one delay the others by only one. */
export function takingTurns(): <T>(owner: string, job: () => Promise<T>) => Promise<T> {
  let line: Promise<unknown> = Promise.resolve();
  const lastOf = new Map<string, Promise<unknown>>();
  return (owner, job) => {
    const result = (lastOf.get(owner) ?? Promise.resolve()).then(() => {
      const run = line.then(job);
      line = run.catch(() => undefined);
      return run;
    });
    const done: Promise<unknown> = result
      .catch(() => undefined)
      .then(() => lastOf.get(owner) === done && lastOf.delete(owner));
    lastOf.set(owner, done);
    return result;
  };
}
