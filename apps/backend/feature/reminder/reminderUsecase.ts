import {
  type EditReminder,
  type OwnSlot,
  REMINDERS_TOPIC,
  type Reminder,
} from "@quarterbeat/contract/reminder";
import { DEFAULT_SLOTS, type ReminderKind } from "@quarterbeat/domain/reminder/schedule";
import { t } from "@quarterbeat/i18n";
import { formatSlot } from "@quarterbeat/i18n/formatSlot";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import { WHOLE_COMPANY } from "../../access/audience";
import type { Dependencies } from "../../dependencies";
import { invalidField, orNotFound } from "../../error";
import { makeReminderRepository } from "./reminderRepository";

/** A daily reminder takes no weekday, and a weekly one cannot do without. */
function assertWeekdayFits(kind: ReminderKind, weekday: number | null | undefined): void {
  const isDaily = DEFAULT_SLOTS[kind].weekday === null;
  if (weekday !== undefined && (weekday === null) !== isDaily)
    throw invalidField("weekday", t(isDaily ? "reminder.errors.daily" : "reminder.errors.weekly"));
}

export function makeReminderUsecase({ db, transaction, record, announce }: Dependencies) {
  const reminders = makeReminderRepository(db);

  async function get(actor: Actor, kind: ReminderKind): Promise<Reminder> {
    return orNotFound((await reminders.list(actor)).find((reminder) => reminder.kind === kind));
  }

  return {
    list: reminders.list,

    edit(actor: Actor, kind: ReminderKind, changes: EditReminder): Promise<Reminder> {
      assertCan(actor, "administer");
      assertWeekdayFits(kind, changes.weekday);
      return transaction(async () => {
        await reminders.update(actor.companyId, kind, changes);
        const reminder = await get(actor, kind);
        const text = t(reminder.active ? "reminder.audit.set" : "reminder.audit.off", {
          mail: t(`reminder.kinds.${kind}.inSentence`),
          slot: formatSlot(reminder),
        });
        await record("audited", { actor, area: "settings", text });
        await announce(actor.companyId, [REMINDERS_TOPIC], WHOLE_COMPANY);
        return reminder;
      });
    },

    /** With null, the person goes back to the company's day and time. */
    setOwn(actor: Actor, kind: ReminderKind, changes: OwnSlot | null): Promise<Reminder> {
      assertWeekdayFits(kind, changes?.weekday);
      return transaction(async () => {
        const reminder = await get(actor, kind);
        const { weekday, time } = reminder.own ?? reminder;
        const own = changes && { weekday, time, ...changes };
        await (own ? reminders.setOwn(actor, kind, own) : reminders.removeOwn(actor, kind));
        await announce(actor.companyId, [REMINDERS_TOPIC], { only: [actor.userId] });
        return { ...reminder, own };
      });
    },
  };
}

export type ReminderUsecase = ReturnType<typeof makeReminderUsecase>;
