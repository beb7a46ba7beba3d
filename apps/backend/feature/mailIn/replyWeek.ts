import { weekStartSchema } from "@quarterbeat/contract/fields";
import type { WeekStart } from "@quarterbeat/domain/time/week";

import type { Mail } from "../../infra/mail/mailer";
import { randomToken } from "../../infra/secrets";
import type { Settings } from "../../settings";

const WEEK_MARK = /<report-(\d{4}-\d\d-\d\d)\./;

export function inboundAddressOf(inboundAlias: string, { INBOUND_MAIL_DOMAIN }: Settings): string | null {
  return INBOUND_MAIL_DOMAIN ? `${inboundAlias}@${INBOUND_MAIL_DOMAIN}` : null;
}

/**
 * Makes a reply to a mail a report for `week`. The week is in the mail's id, which replies quote. It is
 * in References too, as some relays replace the id. Undefined where reports by e-mail are off.
 */
export function askForReply(
  inboundAlias: string,
  week: WeekStart,
  settings: Settings,
): Required<Pick<Mail, "replyTo" | "headers">> | undefined {
  const replyTo = inboundAddressOf(inboundAlias, settings);
  if (!replyTo) return undefined;
  const markedId = (): string => `<report-${week}.${randomToken(12)}@${settings.INBOUND_MAIL_DOMAIN}>`;
  return { replyTo, headers: { "Message-ID": markedId(), References: markedId() } };
}

/** The week of the latest of our mails that a reply refers to. `references` is oldest first. */
export function weekRepliedTo(references: string[]): WeekStart | undefined {
  return references.flatMap((id) => weekStartSchema.safeParse(WEEK_MARK.exec(id)?.[1]).data ?? []).at(-1);
}
