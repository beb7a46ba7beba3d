import { isTimezone } from "@quarterbeat/domain/time/calendar";

export function deviceTimezone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isTimezone(timeZone) ? timeZone : "UTC";
}
