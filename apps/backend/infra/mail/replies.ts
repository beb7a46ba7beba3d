import { weekStartSchema } from "@quarterbeat/contract/fields";
import type { WeekStart } from "@quarterbeat/domain/time/week";

import type { Settings } from "../../settings";
import { randomToken } from "../secrets";
import type { Mail } from "./mailer";

type Correspondent = { inboundAlias: string };
type Reply = { inReplyTo?: string; references?: string | string[] };

const WEEK_IN_MESSAGE_ID = /<week\.(\d{4}-\d{2}-\d{2})\.[0-9a-f]+@/;

/** Null while the server takes no reports by e-mail. */
export function inboundAddressOf(person: Correspondent, { INBOUND_MAIL_DOMAIN }: Settings): string | null {
  return INBOUND_MAIL_DOMAIN ? `${person.inboundAlias}@${INBOUND_MAIL_DOMAIN}` : null;
}

/** What makes a reply to a mail arrive in one week of the person's report. */
export function replyableIn(
  week: WeekStart,
  person: Correspondent,
  settings: Settings,
): Pick<Mail, "replyTo" | "messageId" | "references"> {
  const messageId = `<week.${week}.${randomToken(12)}@${new URL(settings.PUBLIC_URL).hostname}>`;
  // Some relays replace the Message-ID. Mail clients copy References into a reply as well.
  return { replyTo: inboundAddressOf(person, settings) ?? undefined, messageId, references: [messageId] };
}

/** The week of the mail that this one answers, if that was `replyableIn` one. */
export function weekRepliedTo({ inReplyTo, references }: Reply): WeekStart | undefined {
  const week = [inReplyTo, references].flat().join(" ").match(WEEK_IN_MESSAGE_ID)?.[1];
  return weekStartSchema.safeParse(week).data;
}
