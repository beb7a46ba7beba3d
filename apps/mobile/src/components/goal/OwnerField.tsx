import { GOAL_LEVELS, type GoalLevel } from "@quarterbeat/domain/goal/levels";
import { userIdSchema } from "@quarterbeat/domain/ids";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "../common/ChoiceField";
import { Select } from "../common/Select";
import { PersonField } from "../team/PersonPicker";
import { type Owner, useManagedTeamOptions, useOwnerPerLevel } from "./owners";

type Props = { value: Owner; onChange(owner: Owner): void };

function TeamField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const options = useManagedTeamOptions();
  return (
    <Select
      label={t("team.label")}
      options={options}
      value={value.ownerId}
      onChange={(ownerId) => onChange({ ...value, ownerId })}
    />
  );
}

/** Whose a goal is. A member sets only their own, and so is asked nothing. */
export function OwnerField({
  value,
  onChange,
  levels = GOAL_LEVELS,
}: Props & { levels?: readonly GoalLevel[] }): ReactNode {
  const { t } = useTranslation();
  const owners = useOwnerPerLevel();
  if (owners.length === 1) return null;
  const offered = owners.filter(({ level }) => levels.includes(level));
  return (
    <>
      {offered.length > 1 && (
        <ChoiceField
          label={t("goal.level")}
          options={offered.map(({ level }) => ({ value: level, label: t(`goal.levels.${level}`) }))}
          value={value.level}
          onChange={(level) => onChange(offered.find((owner) => owner.level === level) ?? value)}
        />
      )}
      {value.level === "team" && <TeamField value={value} onChange={onChange} />}
      {value.level === "person" && (
        <PersonField
          label={t("goal.person")}
          value={{ id: userIdSchema.parse(value.ownerId), name: value.ownerName }}
          onChange={({ id, name }) => onChange({ level: "person", ownerId: id, ownerName: name })}
        />
      )}
    </>
  );
}
