import { isOutstanding, sectionOf } from "@quarterbeat/domain/item/item";
import { toReport } from "@quarterbeat/domain/report/report";
import { weekOf } from "@quarterbeat/domain/time/week";

import type { Dependencies } from "../../dependencies";
import { linksInto } from "../../infra/mail/links";
import { makeItemQuery } from "../../query/itemQuery";
import { askForReply } from "../mailIn/replyWeek";
import type { MailComposer } from "../scheduledMail/mailComposer";
import { makeWeekRepository } from "../week/weekRepository";
import { reportReminderMail } from "./reminderMails";

export function makeReportReminder({ db, settings }: Dependencies): MailComposer {
  const weeks = makeWeekRepository(db);
  const itemQuery = makeItemQuery(db);

  return async (person, period) => {
    const { companyId } = person;
    const week = weekOf(period);
    const [report] = (await weeks.listFacts(person, [week])).map((facts) => toReport(facts, week));
    if (!report?.expected || report.state !== "draft") return undefined;

    const items = (await itemQuery.listForPerson(person, week, week)).filter((item) => !item.unassigned);
    const draft = {
      done: items.filter((item) => sectionOf(item) === "progress").length,
      openPlans: items.filter((item) => item.kind === "plans" && isOutstanding(item)),
    };
    const reply = askForReply(person.inboundAlias, week, settings);
    const reader = { ...person, linkTo: linksInto(companyId, settings), canReply: reply !== undefined };
    return {
      mail: { ...reportReminderMail(reader, week, draft), ...reply },
      notifications: [{ kind: "reportReminder", companyId, weekStart: week }],
    };
  };
}
