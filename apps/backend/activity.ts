/**
 * What happened, by name. A feature declares its own entries beside the code that records them:
 * `declare module "../../activity" { interface Activities { itemChanged: ItemChange } }`.
 */
// biome-ignore lint/suspicious/noEmptyInterface: features add to it
export interface Activities {}

export type ActivityListeners = {
  [Name in keyof Activities]?: (activity: Activities[Name]) => Promise<void>;
};

/** Hands an activity to every feature that listens for it, inside the caller's transaction. */
export type RecordActivity = <Name extends keyof Activities>(
  name: Name,
  activity: Activities[Name],
) => Promise<void>;

export function makeRecordActivity(listeners: () => ActivityListeners[]): RecordActivity {
  return async (name, activity) => {
    for (const feature of listeners()) await feature[name]?.(activity);
  };
}
