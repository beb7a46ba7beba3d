import { addDays } from "@quarterbeat/domain/time/calendar";
import { weekOf } from "@quarterbeat/domain/time/week";

import { abilitiesOf } from "../../access/abilities";
import type { Dependencies } from "../../dependencies";
import { linksInto } from "../../infra/mail/links";
import { askForReply } from "../mailIn/replyWeek";
import type { WriteLetter } from "../scheduledMail/letter";
import { makeDeadlineRepository } from "./deadlineRepository";
import { deadlineMail } from "./reminderMails";

/** A push names one item. The mail lists them all. */
const MOST_PUSHES = 3;

export function makeDeadlineReminder({ db, settings }: Dependencies): WriteLetter {
  const deadlines = makeDeadlineRepository(db);

  return async (person, dueDate) => {
    const { companyId } = person;
    const due = await deadlines.list(person, dueDate);
    if (!abilitiesOf(person).write || due.items.length + due.projects.length === 0) return undefined;
    const reply = askForReply(person.inboundAlias, weekOf(addDays(dueDate, -1)), settings);
    const reader = { ...person, linkTo: linksInto(companyId, settings), canReply: reply !== undefined };
    return {
      mail: { ...deadlineMail(reader, dueDate, due), ...reply },
      news: due.items
        .slice(0, MOST_PUSHES)
        .map(({ id }) => ({ kind: "deadlineReminder", companyId, itemId: id })),
    };
  };
}
