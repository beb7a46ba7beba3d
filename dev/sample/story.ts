import type { Backend } from "@quarterbeat/backend/backend";
import type { CompanyId, TeamId, UserId } from "@quarterbeat/domain/ids";
import type { CalendarDate } from "@quarterbeat/domain/time/calendar";
import type { WeekStart } from "@quarterbeat/domain/time/week";

import type { CastMember, TeamName } from "./cast";

export type SamplePerson = CastMember & {
  id: UserId;
  /** Calls the real API as this person, at a path below the company. Throws on a refusal. */
  call(method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE", path: string, body?: object): Promise<unknown>;
};

export type Sample = {
  backend: Backend;
  companyId: CompanyId;
  admin: SamplePerson;
  /** Everyone who writes reports. */
  people: SamplePerson[];
  person(firstName: string): SamplePerson;
  teamId(name: TeamName): TeamId;
};

/** `weekday` is 0 for Monday. `weeksAgo` is 0 in the current week. */
export type Workday = { date: CalendarDate; week: WeekStart; weekday: number; weeksAgo: number };

/** One strand of the sample company's history. It is lived through the API, a day at a time. */
export type Story = (sample: Sample) => Promise<(day: Workday) => Promise<unknown>>;
