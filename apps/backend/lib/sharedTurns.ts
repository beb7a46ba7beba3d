type InTurn<Key> = (key: Key, work: () => Promise<void>) => Promise<void>;

/**
 * Runs one piece of work at a time for each key. Those who ask while it runs share the next run, so
 * each gets one that began after they asked.
 */
export function makeSharedTurns<Key>(): InTurn<Key> {
  const latest = new Map<Key, { hasBegun: boolean; done: Promise<void> }>();

  return (key, work) => {
    const earlier = latest.get(key);
    if (earlier && !earlier.hasBegun) return earlier.done;
    const turn = { hasBegun: false, done: run() };
    latest.set(key, turn);
    return turn.done;

    async function run(): Promise<void> {
      await Promise.allSettled([earlier?.done]);
      turn.hasBegun = true;
      try {
        await work();
      } finally {
        if (latest.get(key) === turn) latest.delete(key);
      }
    }
  };
}
