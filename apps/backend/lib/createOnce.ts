import { Refusal } from "../error";

export type Creation<Made> = { record: Made; isNew: boolean };

type Steps<Made> = {
  /** The record that already has the request's id, in any company. */
  find(): Promise<Made | undefined>;
  isOwn(existing: Made): boolean;
  /** Checks the rules and inserts, giving undefined if the id was taken in the meantime. */
  create(): Promise<Made | undefined>;
};

/** A replay gets the record that it made before. Someone else's id is neither shown nor overwritten. */
export async function createOnce<Made>({ find, isOwn, create }: Steps<Made>): Promise<Creation<Made>> {
  const earlier = await find();
  const made = earlier ? undefined : await create();
  if (made) return { record: made, isNew: true };
  const existing = earlier ?? (await find());
  if (!existing || !isOwn(existing)) throw new Refusal("id_taken");
  return { record: existing, isNew: false };
}
