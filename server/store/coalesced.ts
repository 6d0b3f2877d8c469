/**
 * Runs `job` once for all who ask while it is busy. Each caller waits for a run
 * that began after the call, and so saw what the caller had written.
 */
export function coalesced(job: () => Promise<unknown>) {
  let latest: Promise<unknown> = Promise.resolve();
  let isWaiting = false;
  const run = () => {
    isWaiting = false;
    return job();
  };
  return () => {
    if (!isWaiting) {
      isWaiting = true;
      latest = latest.then(run, run);
    }
    return latest;
  };
}
