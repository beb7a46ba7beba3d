import type { KpiRoute } from "@quarterbeat/backend/feature/kpi/kpiRoute";
import { personGoalsTopic } from "@quarterbeat/contract/goal";
import { createKpiSchema, KPIS_TOPIC, type Kpi } from "@quarterbeat/contract/kpi";
import { isUnderperforming } from "@quarterbeat/domain/goal/kpi";
import { DIRECTIONS } from "@quarterbeat/domain/goal/levels";
import { kpiIdSchema, newId } from "@quarterbeat/domain/ids";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { useAction } from "../../api/useAction";
import { useMember } from "../../session/useSession";
import { ChoiceField } from "../common/ChoiceField";
import { FieldPair } from "../common/FieldPair";
import { FormField, FormSheet, FormText } from "../common/Form";
import { FormNumber } from "../common/FormNumber";
import { Notice } from "../common/Notice";
import { formatNumberInput, parseNumberInput, typedNumberSchema } from "../common/numberInput";
import { useSchemaForm } from "../common/useSchemaForm";
import { OwnerField } from "../goal/OwnerField";
import { likelyLead, ownerSchema, useDefaultOwner } from "../goal/owners";
import { PersonIdField } from "../team/PersonIdField";

const formSchema = createKpiSchema
  .omit({ ownerLevel: true, ownerId: true })
  .extend({ owner: ownerSchema, target: typedNumberSchema, threshold: typedNumberSchema });

/** True when the target is on the red side of the threshold, which usually means the wrong `direction`. */
function isTargetUnderperforming({ target, threshold, direction }: z.input<typeof formSchema>): boolean {
  const thresholdValue = parseNumberInput(threshold);
  return (
    thresholdValue !== null &&
    isUnderperforming({ threshold: thresholdValue, direction }, parseNumberInput(target))
  );
}

/** Creates a KPI, or edits the one given. */
export function KpiSheet({ kpi, onClose }: { kpi?: Kpi; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  const save = useAction<z.infer<typeof formSchema>>(
    [KPIS_TOPIC, personGoalsTopic(user.id)],
    (api, { owner, ...json }) =>
      kpi
        ? api<KpiRoute>().kpis[":id"].$patch({ param: { id: kpi.id }, json })
        : api<KpiRoute>().kpis.$post({ json: { ...json, ownerLevel: owner.level, ownerId: owner.ownerId } }),
  );
  const initial: Partial<Kpi> = kpi ?? {};
  const {
    id = newId(kpiIdSchema),
    name = "",
    unit = "",
    direction = "up",
    target,
    threshold,
    lead,
  } = initial;
  const form = useSchemaForm(
    formSchema,
    {
      id,
      name,
      unit,
      direction,
      owner: useDefaultOwner(),
      leadId: lead?.id,
      target: formatNumberInput(target),
      threshold: formatNumberInput(threshold),
    },
    (fields) => save.submit(fields).then(onClose),
  );
  const directions = DIRECTIONS.map((value) => ({ value, label: t(`kpi.direction.${value}`) }));
  const fallbackLead = lead ?? likelyLead(form.watch("owner"), user);

  return (
    <FormSheet form={form} title={t(kpi ? "kpi.edit" : "kpi.new")} onClose={onClose}>
      <FormText
        form={form}
        name="name"
        label={t("kpi.name")}
        placeholder={t("kpi.namePlaceholder")}
        autoFocus={!kpi}
      />
      <FormField form={form} name="direction">
        {(field) => <ChoiceField {...field} label={t("kpi.direction.label")} options={directions} />}
      </FormField>
      <FieldPair>
        <FormNumber form={form} name="target" label={t("kpi.target")} />
        <FormNumber
          form={form}
          name="threshold"
          label={t("kpi.threshold")}
          hint={t(`kpi.redWhen.${form.watch("direction")}`)}
        />
      </FieldPair>
      {isTargetUnderperforming(form.watch()) && <Notice tone="warn" text={t("kpi.targetIsRed")} />}
      <FormText
        form={form}
        name="unit"
        label={t("goal.unit")}
        placeholder={t("goal.unitPlaceholder")}
        autoCapitalize="none"
      />
      {!kpi && (
        <FormField form={form} name="owner">
          {(field) => <OwnerField {...field} />}
        </FormField>
      )}
      <FormField form={form} name="leadId">
        {(field) => <PersonIdField {...field} label={t("kpi.lead")} fallback={fallbackLead} />}
      </FormField>
    </FormSheet>
  );
}
