import type { User } from "@quarterbeat/contract/account";
import { type Company, type CreateCompany, companySchema } from "@quarterbeat/contract/company";
import { DEFAULT_HEALTH_WEIGHTS } from "@quarterbeat/domain/health/weights";
import { type CompanyId, newId, teamIdSchema, type UserId } from "@quarterbeat/domain/ids";
import { standingAs } from "@quarterbeat/domain/organisation/standing";
import { t } from "@quarterbeat/i18n";

import type { Dependencies } from "../../dependencies";
import { Refusal } from "../../error";
import { type Creation, createOnce } from "../../lib/createOnce";
import { makeRoster } from "../member/roster";
import { makeReportFormRepository } from "../reportForm/reportFormRepository";
import { makeTeamRepository } from "../team/teamRepository";
import { makeCompanyRepository, type StoredCompany } from "./companyRepository";

declare module "../../activity" {
  interface Activities {
    companyFounded: { companyId: CompanyId; founderId: UserId };
  }
}

export function makeFoundingUsecase(dependencies: Dependencies) {
  const { db, transaction, clock, settings, rateLimit, record } = dependencies;
  const companies = makeCompanyRepository(db);
  const teams = makeTeamRepository(db);
  const roster = makeRoster(dependencies);
  const reportForm = makeReportFormRepository(db);
  const foundings = rateLimit({ name: "companies", times: 20, perMinutes: 24 * 60 });

  function assertMayFound({ email }: User): void {
    const domains = settings.COMPANY_CREATOR_DOMAINS;
    if (domains.length > 0 && !domains.some((domain) => email.endsWith(`@${domain}`))) {
      throw new Refusal("forbidden", t("join.errors.mayNotCreate"));
    }
  }

  async function found(user: User, input: CreateCompany): Promise<StoredCompany | undefined> {
    assertMayFound(user);
    await foundings.spend(user.id);
    const now = clock.now();
    const company = await companies.add({
      ...input,
      healthWeights: DEFAULT_HEALTH_WEIGHTS,
      createdBy: user.id,
      createdAt: now,
    });
    if (!company) return undefined;
    const companyId = company.id;
    const teamId = newId(teamIdSchema);
    await teams.add({ id: teamId, companyId, name: t("join.firstTeam"), visibility: "company" });
    await reportForm.addBuiltIns(companyId);
    await roster.place(companyId, [
      {
        ...standingAs("manager", teamId),
        role: "admin",
        userId: user.id,
        timezone: user.timezone,
        active: true,
      },
    ]);
    await record("audited", {
      actor: { companyId, userId: user.id },
      area: "settings",
      text: t("company.audit.founded", { name: company.name }),
    });
    await record("companyFounded", { companyId, founderId: user.id });
    return company;
  }

  return {
    async create(user: User, input: CreateCompany): Promise<Creation<Company>> {
      const creation = await transaction(() =>
        createOnce({
          find: () => companies.find(input.id),
          isOwn: (company) => company.createdBy === user.id,
          create: () => found(user, input),
        }),
      );
      return { ...creation, record: companySchema.parse(creation.record) };
    },
  };
}

export type FoundingUsecase = ReturnType<typeof makeFoundingUsecase>;
