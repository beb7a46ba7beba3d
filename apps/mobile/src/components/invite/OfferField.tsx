import type { Offer } from "@quarterbeat/contract/invite";
import type { TeamId } from "@quarterbeat/domain/ids";
import { ROLES } from "@quarterbeat/domain/organisation/roles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useMember } from "../../session/useSession";
import { Select } from "../common/Select";
import { RoleField } from "../member/RoleField";
import { ObservedTeamsField } from "../team/ObservedTeamsField";
import { teamOptions } from "../team/teamOptions";
import { useTeams } from "../team/useTeams";

// Role and teams depend on one another, so they are one field. Nothing in it is typed by hand.
export const offerFormSchema = z.object({ offer: z.custom<Offer>() });

/** `teamId` defaults to the inviter's home team. */
export function useDefaultOffer(teamId?: TeamId): Offer {
  const homeTeamId = useMember().teamId;
  return { role: "member", teamId: teamId ?? homeTeamId, observerTeamIds: [] };
}

export function OfferField({ value, onChange }: { value: Offer; onChange(offer: Offer): void }): ReactNode {
  const { t } = useTranslation();
  const teams = teamOptions(useTeams().data);
  return (
    <>
      <RoleField roles={ROLES} value={value.role} onChange={(role) => onChange({ ...value, role })} />
      {value.role === "observer" ? (
        <ObservedTeamsField
          value={value.observerTeamIds ?? []}
          onChange={(observerTeamIds) => onChange({ ...value, observerTeamIds })}
        />
      ) : (
        <Select
          label={t("team.label")}
          options={teams}
          value={value.teamId}
          onChange={(teamId) => onChange({ ...value, teamId })}
        />
      )}
    </>
  );
}
