export const NOTICE_KINDS = [
  "question",
  "answer",
  "comment",
  "mention",
  "oneOnOne",
  "review",
  "upvote",
  "like",
  "reportReminder",
  "deadlineReminder",
  "weeklyReport",
] as const;
export const CHANNELS = ["push", "email"] as const;

export type NoticeKind = (typeof NOTICE_KINDS)[number];
export type Channel = (typeof CHANNELS)[number];

/** Whether each channel is on. A channel that the kind never uses is left out. */
export type Channels = Partial<Record<Channel, boolean>>;
export type Preferences = Record<NoticeKind, Channels>;
export type Choice = { kind: NoticeKind; channel: Channel; wanted: boolean };

export const DEFAULT_PREFERENCES: Preferences = {
  question: { push: true, email: true },
  answer: { push: true, email: true },
  comment: { push: true, email: true },
  mention: { push: true, email: true },
  oneOnOne: { push: true, email: true },
  review: { push: true, email: false },
  upvote: { push: true, email: true },
  like: { push: true },
  reportReminder: { push: true, email: true },
  deadlineReminder: { push: true, email: true },
  weeklyReport: { email: true },
};

export function usesChannel(kind: NoticeKind, channel: Channel): boolean {
  return channel in DEFAULT_PREFERENCES[kind];
}

export function applyChoices(preferences: Preferences, choices: readonly Choice[]): Preferences {
  const applied = { ...preferences };
  for (const { kind, channel, wanted } of choices) applied[kind] = { ...applied[kind], [channel]: wanted };
  return applied;
}
