import type { CalendarDate } from "@quarterbeat/domain/time/calendar";

import type { Actor } from "../../access/actor";
import type { Mail } from "../../infra/mail/mailer";
import type { News } from "../notice/notifier";

/** A mail, and the Inbox and push notifications that accompany it. */
type ComposedMail = { mail: Omit<Mail, "to">; notifications: News[] };

/** Composes from the data at send time. Returns undefined when `recipient` needs no mail for `period`. */
export type MailComposer = (recipient: Actor, period: CalendarDate) => Promise<ComposedMail | undefined>;
