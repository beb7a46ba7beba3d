import { reminders, scheduledMails } from "@quarterbeat/drizzle/reminderSchema";
import { beforeEach } from "vitest";

import { serverForTests } from "../../../test/support/serverForTests";

/** When, by default, someone on UTC is reminded of THIS_WEEK's report, and when they get the compiled one. */
export const FRIDAY = "2027-02-19T15:00:00Z";
export const MONDAY = "2027-02-22T09:00:00Z";

/** A test server on which the companies of earlier tests get no more mail. */
export function mailServer(options = {}) {
  const server = serverForTests(options);
  beforeEach(async () => {
    await server.db.delete(reminders);
    await server.db.delete(scheduledMails);
  });
  return Object.assign(server, {
    /** Runs the schedules at a moment, and gives the mails that arrived. */
    async mailsAt(moment) {
      const before = server.catcher.mails.length;
      server.clock.set(moment);
      await server.runSchedules();
      return server.catcher.mails.slice(before);
    },
  });
}

export const recipients = (mails) => mails.map((mail) => mail.to).sort();
export const addresses = (...people) => people.map((person) => person.email).sort();
