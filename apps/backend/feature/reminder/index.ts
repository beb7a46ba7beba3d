import type { Dependencies, Feature } from "../../dependencies";
import { makeReminderRepository } from "./reminderRepository";
import { makeReminderRoute } from "./reminderRoute";
import { makeReminderUsecase } from "./reminderUsecase";

export function reminderFeature(dependencies: Dependencies): Feature {
  const reminders = makeReminderRepository(dependencies.db);
  return {
    companyRoutes: [makeReminderRoute(makeReminderUsecase(dependencies))],
    listeners: {
      companyFounded: ({ companyId }) => reminders.addDefaults(companyId),
      accountDeleted: ({ userId }) => reminders.erase(userId),
    },
  };
}
