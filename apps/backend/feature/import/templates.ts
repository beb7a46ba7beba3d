import type { ImportKind } from "@quarterbeat/contract/import";
import { OKR_HEADINGS, PEOPLE_HEADINGS } from "@quarterbeat/domain/import/columns";
import { getQuarterAt, type Quarter } from "@quarterbeat/domain/time/quarter";
import { t } from "@quarterbeat/i18n";
import { mapValues, pick } from "es-toolkit";
import writeXlsxFile from "write-excel-file/node";

import { assertCan } from "../../access/abilities";
import type { Actor } from "../../access/actor";
import type { Dependencies } from "../../dependencies";
import { type CsvValue, encodeCsv } from "../../infra/spreadsheet/csvWriter";
import type { Download } from "../../lib/download";

type Template = { headings: Record<string, string>; records: Record<string, CsvValue>[] };

const MANAGER = { email: "alex@example.com", name: "Alex Rivera" };
const MEMBER = { email: "sam@example.com", name: "Sam Lee" };
const OBSERVER = { email: "kim@example.com", name: "Kim Novak" };

function buildPeopleTemplate(): Template {
  const team = t("import.template.team");
  return {
    headings: mapValues(pick(PEOPLE_HEADINGS, ["email", "name", "team", "role"]), ([heading]) => heading),
    records: [
      { ...MANAGER, team, role: "manager" },
      { ...MEMBER, team: t("import.template.subTeam"), role: "member" },
      { ...OBSERVER, team, role: "observer" },
    ],
  };
}

function buildOkrTemplate(quarter: Quarter): Template {
  const columns = [
    "quarter",
    "level",
    "team",
    "owner",
    "objective",
    "parent",
    "keyResult",
    "start",
    "target",
    "current",
    "unit",
  ] as const;
  const text = t("import.template", { returnObjects: true });
  const company = { quarter, level: "company", objective: text.companyObjective };
  const team = {
    quarter,
    level: "team",
    team: text.team,
    owner: MANAGER.email,
    objective: text.teamObjective,
    parent: company.objective,
  };
  const person = {
    quarter,
    level: "person",
    owner: MEMBER.email,
    objective: text.personObjective,
    parent: team.objective,
  };
  return {
    headings: mapValues(pick(OKR_HEADINGS, columns), ([heading]) => heading),
    records: [
      { ...company, keyResult: text.revenue, start: 80_000, target: 120_000, current: 85_000, unit: "$" },
      { ...company, keyResult: text.churn, start: 4.5, target: 2, unit: "%" },
      { ...team, keyResult: text.setupTime, start: 30, target: 10, unit: "min" },
      { ...person, keyResult: text.interviews, start: 0, target: 12 },
    ],
  };
}

async function* encodeXlsx({ headings, records }: Template): AsyncGenerator<Buffer> {
  const keys = Object.keys(headings);
  const header = keys.map((key) => ({ value: headings[key], fontWeight: "bold" as const }));
  const rows = records.map((record) => keys.map((key) => record[key] ?? null));
  const columns = keys.map((key) => ({
    width: Math.max(...[headings, ...records].map((record) => String(record[key] ?? "").length)) + 4,
  }));
  yield await writeXlsxFile([header, ...rows], { columns, stickyRowsCount: 1 }).toBuffer();
}

export type BuildTemplate = (actor: Actor, kind: ImportKind, format: "csv" | "xlsx") => Download;

export function makeBuildTemplate({ clock }: Dependencies): BuildTemplate {
  return (actor, kind, format) => {
    assertCan(actor, "administer");
    const quarter = getQuarterAt(clock.now(), actor);
    const template = kind === "people" ? buildPeopleTemplate() : buildOkrTemplate(quarter);
    const chunks =
      format === "xlsx" ? encodeXlsx(template) : encodeCsv(template.headings, [template.records]);
    return { baseName: `${kind}-template`, format, chunks };
  };
}
