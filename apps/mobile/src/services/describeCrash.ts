import { type CrashReport, LONGEST_FRAME, MOST_FRAMES } from "@quarterbeat/contract/crash";

// V8 and Hermes write "at name (file:1:2)". Safari and Firefox write "name@file:1:2".
const FRAME = /^(\s+at |\S*@).*:\d+:\d+\)?$/;

/** Where an error arose, without its message: that can quote what a person typed. */
export function describeCrash(error: unknown): Pick<CrashReport, "name" | "frames"> {
  if (!(error instanceof Error)) return { name: typeof error, frames: [] };
  const frames = (error.stack ?? "")
    .replace(`: ${error.message}`, "")
    .split("\n")
    .filter((line) => FRAME.test(line))
    .map((line) => line.trim().slice(0, LONGEST_FRAME));
  return { name: error.name, frames: frames.slice(0, MOST_FRAMES) };
}
