import { addDays } from "@quarterbeat/domain/time/calendar";
import { weekOf } from "@quarterbeat/domain/time/week";

import { abilitiesOf } from "../../access/abilities";
import type { Dependencies } from "../../dependencies";
import { linksInto } from "../../infra/mail/links";
import { askForReply } from "../mailIn/replyWeek";
import type { MailComposer } from "../scheduledMail/mailComposer";
import { makeWeekRepository } from "../week/weekRepository";
import { makeDeadlineRepository } from "./deadlineRepository";
import { deadlineMail } from "./reminderMails";

/** A notification names one item. The mail lists them all. */
const MAX_NOTIFICATIONS = 3;

export function makeDeadlineReminder({ db, settings }: Dependencies): MailComposer {
  const deadlines = makeDeadlineRepository(db);
  const weeks = makeWeekRepository(db);

  return async (recipient, dueDate) => {
    const { companyId } = recipient;
    const week = weekOf(addDays(dueDate, -1));
    const [facts] = await weeks.listFacts(recipient, [week]);
    if (facts?.away || !abilitiesOf(recipient).write) return undefined;

    const due = await deadlines.list(recipient, dueDate);
    if (due.items.length + due.projects.length === 0) return undefined;
    const reply = askForReply(recipient.inboundAlias, week, settings);
    const reader = { ...recipient, linkTo: linksInto(companyId, settings), canReply: reply !== undefined };
    return {
      mail: { ...deadlineMail(reader, dueDate, due), ...reply },
      notifications: due.items
        .slice(0, MAX_NOTIFICATIONS)
        .map(({ id }) => ({ kind: "deadlineReminder", companyId, itemId: id })),
    };
  };
}
