/** Returns a way to start `work`. Calls made while it runs lead to one more run afterwards. */
export function oneAtATime(
  work: () => Promise<void>,
  onFailure: (error: unknown) => void
): () => void {
  let last = Promise.resolve();
  let queued = false;
  return () => {
    if (queued) return;
    queued = true;
    last = last
      .then(() => {
        queued = false;
        return work();
      })
      .catch(onFailure);
  };
}
