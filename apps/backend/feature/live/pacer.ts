/** Passes a topic's changes on, and gives the number of devices that were told. */
type Tell<Change> = (changes: Change[]) => Promise<number>;

const FIRST_REST = 200;

/** Time for a crowd to read again, at 200 devices a second. */
export function spreadFor(devices: number): number {
  return Math.min((devices - 1) * 5, 20_000);
}

/** A team's topic stays within a second however busy it is. A whole company's slows to twice a minute. */
function longestRest(devices: number): number {
  return Math.min(Math.max(devices * 100, 800), 30_000);
}

/**
 * A quiet topic's change goes out at once. The topic then rests, and what comes meanwhile goes out as one.
 * The rest doubles for as long as changes keep coming.
 */
export function makePacer<Change>(): (key: string, change: Change, tell: Tell<Change>) => void {
  const resting = new Map<string, Change[]>();

  async function run(key: string, held: Change[], tell: Tell<Change>): Promise<void> {
    resting.set(key, held);
    let crowd = 0;
    for (let rest = FIRST_REST; held.length > 0; rest = Math.min(rest * 2, longestRest(crowd))) {
      crowd = Math.max(crowd, await tell(held.splice(0)));
      await new Promise((wake) => setTimeout(wake, rest).unref());
    }
    resting.delete(key);
  }

  return (key, change, tell) => {
    const held = resting.get(key);
    if (held) held.push(change);
    else run(key, [change], tell);
  };
}
