import type { ReminderRoute } from "@quarterbeat/backend/feature/reminder/reminderRoute";
import type { Page } from "@quarterbeat/contract/page";
import { REMINDERS_TOPIC, type Reminder } from "@quarterbeat/contract/reminder";

import { type Read, useRead } from "../../api/useRead";

export function useReminders(): Read<Page<Reminder>> {
  return useRead<Page<Reminder>>({
    key: ["reminders"],
    topics: [REMINDERS_TOPIC],
    fetch: (api) => api<ReminderRoute>().reminders.$get(),
  });
}
