import type { WeeklyReport } from "@quarterbeat/contract/weeklyReport";
import { userIdSchema } from "@quarterbeat/domain/ids";
import { overallRole } from "@quarterbeat/domain/organisation/roles";
import type { TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import { MINUTE } from "@quarterbeat/domain/time/instant";
import { type WeekStart, weekOf } from "@quarterbeat/domain/time/week";
import { reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { and, eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { linksInto } from "../../infra/mail/links";
import type { MailContent } from "../../infra/mail/mailer";
import { whereSpanCovers } from "../../query/reportFacts";
import type { WriteLetter } from "../scheduledMail/letter";
import { makeCompileReport } from "./compileReport";
import { MOST_PEOPLE } from "./personsWeekRepository";
import { weeklyMail } from "./weeklyMail";

const NOBODY = userIdSchema.parse("00000000-0000-0000-0000-000000000000");

/** Whether anything happened that is worth a mail. */
export function hasNews({ totals, objectives, upvotes }: WeeklyReport): boolean {
  const moved = objectives.shown.filter(({ change }) => change !== 0);
  return totals.itemCount + totals.submitted + moved.length + upvotes.shown.length > 0;
}

/**
 * Members with the same seats see the same, but for their own items in teams that they have left.
 * Without those, they can share one mail.
 */
function asAnyPeer(person: Actor): Actor {
  return overallRole(person.role, person.teams) === "member" ? { ...person, userId: NOBODY } : person;
}

/** Reads once for all readers who see the same. A change to teams or their privacy ends that at once. */
function shared<Value>(read: (reader: Actor, week: WeekStart) => Promise<Value>) {
  const kept = new LRUCache<string, { tree: TeamTree; value: Promise<Value> }>({ max: 100, ttl: MINUTE });
  return {
    read(reader: Actor, week: WeekStart): Promise<Value> {
      const { companyId, userId, role, homeTeamId, teams, observerTeamIds, tree } = reader;
      const key = JSON.stringify([week, companyId, userId, role, homeTeamId, teams, observerTeamIds]);
      const earlier = kept.get(key);
      if (earlier?.tree === tree) return earlier.value;
      const value = read(reader, week);
      kept.set(key, { tree, value });
      return value;
    },
    forget: (): void => kept.clear(),
  };
}

export function makeWeeklyLetters(dependencies: Dependencies) {
  const { db, settings } = dependencies;
  const compile = makeCompileReport(dependencies);

  const openReports = shared(async (reader, week): Promise<WeeklyReport | undefined> => {
    const reporting = and(eq(reportingSpans.companyId, reader.companyId), whereSpanCovers(week));
    return (await db.$count(reportingSpans, reporting)) > MOST_PEOPLE ? compile(reader, week) : undefined;
  });

  /** A small company's report is read whole. In a large one, a person's team comes before its summary. */
  async function listReports(reader: Actor, week: WeekStart): Promise<WeeklyReport[]> {
    const inNoTeam = { userId: NOBODY, homeTeamId: null, teams: [], observerTeamIds: [] };
    const openToAll = await openReports.read({ ...reader, ...inNoTeam, role: "member" }, week);
    const teamId = reader.teams.find(({ role }) => role === "manager")?.teamId ?? reader.homeTeamId;
    return openToAll && teamId && reader.role === "member"
      ? [await compile(reader, week, teamId), openToAll]
      : [await compile(reader, week)];
  }

  function compose(reader: Actor, week: WeekStart, reports: WeeklyReport[]): MailContent {
    return weeklyMail(reader.companyName, week, reports, linksInto(reader.companyId, settings));
  }

  const mails = shared(async (reader, week): Promise<MailContent | undefined> => {
    const reports = await listReports(reader, week);
    return reports.some(hasNews) ? compose(reader, week, reports) : undefined;
  });

  const write: WriteLetter = async (person, period) => {
    const mail = await mails.read(asAnyPeer(person), weekOf(period));
    return mail && { mail, news: [] };
  };

  return {
    listReports,
    compose,
    write,
    /** Call it when a run of sending ends, so that the next begins afresh. */
    forget(): void {
      openReports.forget();
      mails.forget();
    },
  };
}
