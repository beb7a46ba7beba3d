import type { ObjectiveRoute } from "@quarterbeat/backend/feature/objective/objectiveRoute";
import { createObjectiveSchema, type ObjectiveSummary } from "@quarterbeat/contract/objective";
import { isLevelAbove } from "@quarterbeat/domain/goal/alignment";
import { GOAL_LEVELS, type GoalLevel } from "@quarterbeat/domain/goal/levels";
import { newId, objectiveIdSchema } from "@quarterbeat/domain/ids";
import type { Quarter } from "@quarterbeat/domain/time/quarter";
import { formatQuarter } from "@quarterbeat/i18n/format";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { useAction } from "../../api/useAction";
import { go } from "../../navigation/go";
import { FormField, FormSheet, FormText } from "../common/Form";
import { useSchemaForm } from "../common/useSchemaForm";
import { OwnerField } from "../goal/OwnerField";
import { type Owner, ownerSchema, useDefaultOwner } from "../goal/owners";
import { ObjectiveField } from "./ObjectiveField";
import { topicsOf } from "./useObjectives";

const formSchema = createObjectiveSchema.pick({ title: true, parentId: true }).extend({ owner: ownerSchema });
type Fields = z.infer<typeof formSchema>;

type FormProps = {
  isNew?: boolean;
  initial: Owner & Pick<ObjectiveSummary, "title" | "quarter" | "parent">;
  levels: GoalLevel[];
  onSave(fields: Fields): Promise<void>;
  onClose(): void;
};

function ObjectiveForm({ isNew, initial, levels, onSave, onClose }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { title, quarter, parent } = initial;
  const form = useSchemaForm(
    formSchema,
    { title, owner: ownerSchema.parse(initial), parentId: parent?.id ?? null },
    onSave,
  );
  const { level } = form.watch("owner");
  return (
    <FormSheet
      form={form}
      title={t(isNew ? "objective.new" : "objective.edit")}
      submitLabel={isNew ? t("objective.create") : undefined}
      onClose={onClose}
    >
      <FormText
        form={form}
        name="title"
        label={t("objective.name")}
        placeholder={t("objective.namePlaceholder")}
        hint={t(`objective.nameHint.${level}`, { quarter: formatQuarter(quarter) })}
        autoFocus
      />
      <FormField form={form} name="owner">
        {(field) => <OwnerField {...field} levels={levels} />}
      </FormField>
      {level !== "company" && (
        <FormField form={form} name="parentId" shouldUnregister>
          {(field) => (
            <ObjectiveField
              {...field}
              label={t("objective.parent")}
              hint={t(`objective.parentHint.${level}`)}
              noneLabel={t("objective.noParent")}
              initial={parent}
              filter={{ quarter }}
              // A move offers every objective, so that a wrong choice is explained rather than just missing.
              isOffered={(other) => !isNew || isLevelAbove(other.level, level)}
            />
          )}
        </FormField>
      )}
    </FormSheet>
  );
}

type NewProps = { quarter: Quarter; parent?: ObjectiveSummary; onClose(): void };

export function NewObjectiveSheet({ quarter, parent, onClose }: NewProps): ReactNode {
  const [id] = useState(() => newId(objectiveIdSchema));
  const levels = GOAL_LEVELS.filter((level) => !parent || isLevelAbove(parent.level, level));
  const initial = { ...useDefaultOwner(levels), title: "", quarter, parent: parent ?? null };
  const create = useAction(topicsOf(id), (api, { title, owner: { level, ownerId }, parentId }: Fields) =>
    api<ObjectiveRoute>().objectives.$post({
      json: { id, quarter, title, level, ownerId, parentId: level === "company" ? null : parentId },
    }),
  );
  async function save(fields: Fields): Promise<void> {
    await create.submit(fields);
    onClose();
    go("Objective", { id });
  }
  return <ObjectiveForm isNew initial={initial} levels={levels} onSave={save} onClose={onClose} />;
}

export function EditObjectiveSheet({
  objective,
  onClose,
}: {
  objective: ObjectiveSummary;
  onClose(): void;
}): ReactNode {
  const { id, level } = objective;
  // An unchanged parent is not sent: one that is hidden from this person reads as none, and must stay.
  const edit = useAction(topicsOf(id), (api, { title, owner: { ownerId }, parentId }: Fields) =>
    api<ObjectiveRoute>().objectives[":id"].$patch({
      param: { id },
      json: { title, ownerId, ...(parentId !== objective.parentId && { parentId }) },
    }),
  );
  return (
    <ObjectiveForm
      initial={objective}
      levels={[level]}
      onSave={(fields) => edit.submit(fields).then(onClose)}
      onClose={onClose}
    />
  );
}
