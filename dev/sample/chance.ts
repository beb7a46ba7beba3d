import { createHash } from "node:crypto";

/** A number from 0 up to 1 that looks random, and is always the same for the same words. */
export function chance(...words: (string | number)[]): number {
  return createHash("sha256").update(words.join()).digest().readUInt32BE() / 2 ** 32;
}

/** The entry at `position`, going round the list as often as needed. */
export function cycle<Entry>(list: readonly Entry[], position: number): Entry {
  const entry = list[Math.floor(position) % list.length];
  if (entry === undefined) throw new Error("There is nothing to choose from.");
  return entry;
}
