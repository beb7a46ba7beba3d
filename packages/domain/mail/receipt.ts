import type { IgnoredLine } from "./readReport";

export type SkippedLine = { text: string; reason: IgnoredLine["reason"] | "tooLong" | "alreadyThere" };

/** What came of a mail, as its sender is told. */
export type Receipt =
  | { refusal: "nothingFound" | "weekLocked" | "tooManyItems" | "noTeam" | "unreadable" }
  | {
      added: { heading: string; text: string }[];
      finished: string[];
      skipped: SkippedLine[];
      isSubmitted: boolean;
      /** The mail's text was too long to read to its end. */
      isTruncated: boolean;
    };
