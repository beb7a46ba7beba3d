import type { CalendarDate } from "@quarterbeat/domain/time/calendar";

import type { Actor } from "../../access/actor";
import type { Mail } from "../../infra/mail/mailer";
import type { News } from "../notice/notifier";

/** A mail, and what to say about it in the Inbox and by push. */
type Letter = { mail: Omit<Mail, "to">; news: News[] };

/** Writes to a person from how things stand at the moment of sending. Undefined with nothing to say. */
export type WriteLetter = (person: Actor, period: CalendarDate) => Promise<Letter | undefined>;
