/**
 * Runs `job` once for all who ask while it is busy, on the items that they
 * brought. Each caller waits for a run that began after the call, and so saw
 * what the caller had written.
 */
export function coalesced<Item = void>(
  job: (items: Item[]) => Promise<unknown>,
) {
  let latest: Promise<unknown> = Promise.resolve();
  const waiting = new Set<Item>();
  const run = () => {
    const items = [...waiting];
    waiting.clear();
    return job(items);
  };
  return (item: Item) => {
    if (waiting.size === 0) {
      latest = latest.then(run, run);
    }
    waiting.add(item);
    return latest;
  };
}
