/** The mails that go out on a schedule: the two reminders and the weekly report. */
export const MAIL_KINDS = ["report", "deadline", "weekly"] as const;

export type MailKind = (typeof MAIL_KINDS)[number];
