import type { WeeklyReport } from "@quarterbeat/contract/weeklyReport";
import { type TeamId, userIdSchema } from "@quarterbeat/domain/ids";
import { liveSeats, roleOf } from "@quarterbeat/domain/organisation/standing";
import { type WeekStart, weekOf } from "@quarterbeat/domain/time/week";
import { reportingSpans } from "@quarterbeat/drizzle/organisationSchema";
import { and, eq } from "drizzle-orm";
import { maxBy } from "es-toolkit";

import { abilitiesOf } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import type { MailContent } from "../../infra/mail/mailer";
import { whereSpanCovers } from "../../query/reportFacts";
import type { MailComposer } from "../scheduledMail/mailComposer";
import { makeCompileReport } from "./compileReport";
import { makeReadHealthSummary } from "./healthSummary";
import { MOST_PEOPLE } from "./personsWeekRepository";
import { makeReaderCache } from "./readerCache";
import { makeRenderWeeklyMail } from "./weeklyMail";

const ANONYMOUS_USER_ID = userIdSchema.parse("00000000-0000-0000-0000-000000000000");

/** False for a report with no item, submission, goal movement or upvote. Such a report is not mailed. */
export function hasActivity({ totals, objectives, upvotes }: WeeklyReport): boolean {
  const movedObjectives = objectives.shown.filter(({ change }) => change !== 0);
  return totals.itemCount + totals.submitted + movedObjectives.length + upvotes.shown.length > 0;
}

/**
 * Drops a member's user id, so that members of the same teams share one cached mail. That mail omits
 * only their own items in teams that they have left.
 */
function anonymizeMember(recipient: Actor): Actor {
  return roleOf(recipient, recipient.tree) === "member"
    ? { ...recipient, userId: ANONYMOUS_USER_ID }
    : recipient;
}

/** A member of no team, who sees only what is visible to the whole company. */
function toTeamlessMember(reader: Actor): Actor {
  return {
    ...reader,
    userId: ANONYMOUS_USER_ID,
    role: "member",
    homeTeamId: null,
    teams: [],
    observerTeamIds: [],
  };
}

/** The managed team with the most sub-teams, or else the home team. */
function selectReportTeam(reader: Actor): TeamId | null {
  const managedSeats = liveSeats(reader, reader.tree).filter(({ role }) => role === "manager");
  return maxBy(managedSeats, ({ teamId }) => reader.tree.reach(teamId).length)?.teamId ?? reader.homeTeamId;
}

export function makeWeeklyMailComposer(dependencies: Dependencies) {
  const { db, settings } = dependencies;
  const renderMail = makeRenderWeeklyMail(settings);
  const compileReport = makeCompileReport(dependencies);
  const readHealthSummary = makeReadHealthSummary(dependencies);

  /** Holds undefined for a company that is small enough to list every person. */
  const companySummaries = makeReaderCache(async (reader, week): Promise<WeeklyReport | undefined> => {
    const isReporting = and(eq(reportingSpans.companyId, reader.companyId), whereSpanCovers(week));
    if ((await db.$count(reportingSpans, isReporting)) <= MOST_PEOPLE) return undefined;
    return {
      ...(await compileReport(reader, week)),
      health: await readHealthSummary({ reader, week, teamIds: null }),
    };
  });

  /** The company's report, or in a large company the reader's team report and then the company summary. */
  async function listReports(reader: Actor, week: WeekStart): Promise<WeeklyReport[]> {
    const teamId = reader.role === "member" ? selectReportTeam(reader) : null;
    const summary = teamId && (await companySummaries.get(toTeamlessMember(reader), week));
    if (!teamId || !summary) return [await compileReport(reader, week)];
    const health = abilitiesOf(reader).readDashboard ? summary.health : null;
    return [await compileReport(reader, week, teamId), { ...summary, health }];
  }

  const mails = makeReaderCache(async (reader, week): Promise<MailContent | undefined> => {
    const reports = await listReports(reader, week);
    return reports.some(hasActivity) ? renderMail(reader, week, reports) : undefined;
  });

  const composeMail: MailComposer = async (recipient, period) => {
    const mail = await mails.get(anonymizeMember(recipient), weekOf(period));
    return mail && { mail, notifications: [] };
  };

  return {
    listReports,
    renderMail,
    composeMail,
    /** Call it when the mail queue is empty, so that the next run reads current data. */
    clearCache(): void {
      companySummaries.clear();
      mails.clear();
    },
  };
}
