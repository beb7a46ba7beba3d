import type { ProjectRoute } from "@quarterbeat/backend/feature/project/projectRoute";
import { createProjectSchema, PROJECTS_TOPIC, type Project } from "@quarterbeat/contract/project";
import { PROJECT_STATUSES } from "@quarterbeat/domain/goal/project";
import { newId, projectIdSchema } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";
import type { ReactNode } from "react";
import type { z } from "zod";

import { useAction } from "../../api/useAction";
import { useMember } from "../../session/useSession";
import { ChoiceField } from "../common/ChoiceField";
import { DueDateField } from "../common/DueDateSheet";
import { FormField, FormSheet, FormText } from "../common/Form";
import { useSchemaForm } from "../common/useSchemaForm";
import { OwnerField } from "../goal/OwnerField";
import { likelyLead, ownerSchema, useDefaultOwner } from "../goal/owners";
import { ObjectiveField } from "../objective/ObjectiveField";
import { PersonIdField } from "../team/PersonIdField";

const formSchema = createProjectSchema.omit({ level: true, ownerId: true }).extend({ owner: ownerSchema });

export const STATUS_OPTIONS = PROJECT_STATUSES.map((value) => ({
  value,
  label: t(`project.statuses.${value}`),
}));

/** Edits a project that has an id. Otherwise it creates one, starting from whatever is given. */
export function ProjectSheet({
  project = {},
  onClose,
}: {
  project?: Partial<Project>;
  onClose(): void;
}): ReactNode {
  const { user } = useMember();
  const isNew = project.id === undefined;
  const save = useAction<z.infer<typeof formSchema>>([PROJECTS_TOPIC], (api, { owner, ...json }) =>
    isNew
      ? api<ProjectRoute>().projects.$post({ json: { ...json, ...owner } })
      : api<ProjectRoute>().projects[":id"].$patch({ param: { id: json.id }, json }),
  );
  const {
    id = newId(projectIdSchema),
    name = "",
    tag = "",
    status = "active",
    dueDate,
    lead,
    objective = null,
  } = project;
  const form = useSchemaForm(
    formSchema,
    {
      id,
      name,
      tag,
      status,
      dueDate,
      owner: useDefaultOwner(),
      leadId: lead?.id,
      objectiveId: objective?.id,
    },
    (fields) => save.submit(fields).then(onClose),
  );
  const fallbackLead = lead ?? likelyLead(form.watch("owner"), user);

  return (
    <FormSheet form={form} title={t(isNew ? "project.new" : "project.edit")} onClose={onClose}>
      <FormText
        form={form}
        name="name"
        label={t("project.name")}
        placeholder={t("project.namePlaceholder")}
        autoFocus={isNew}
      />
      <FormText
        form={form}
        name="tag"
        label={t("project.tag")}
        placeholder={t("project.tagPlaceholder")}
        hint={t("project.tagHint")}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {isNew && (
        <FormField form={form} name="owner">
          {(field) => <OwnerField {...field} />}
        </FormField>
      )}
      <FormField form={form} name="leadId">
        {(field) => <PersonIdField {...field} label={t("project.lead")} fallback={fallbackLead} />}
      </FormField>
      <FormField form={form} name="status">
        {(field) => <ChoiceField {...field} label={t("project.status")} options={STATUS_OPTIONS} />}
      </FormField>
      <FormField form={form} name="dueDate">
        {(field) => <DueDateField {...field} />}
      </FormField>
      <FormField form={form} name="objectiveId">
        {(field) => (
          <ObjectiveField
            {...field}
            label={t("objective.title")}
            noneLabel={t("project.noObjective")}
            initial={objective}
            filter={{}}
          />
        )}
      </FormField>
    </FormSheet>
  );
}
