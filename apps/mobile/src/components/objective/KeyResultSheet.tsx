import type { KeyResultRoute } from "@quarterbeat/backend/feature/keyResult/keyResultRoute";
import { type AddKeyResult, addKeyResultSchema, type KeyResult } from "@quarterbeat/contract/keyResult";
import type { Objective } from "@quarterbeat/contract/objective";
import { DIRECTIONS } from "@quarterbeat/domain/goal/levels";
import { keyResultIdSchema, newId } from "@quarterbeat/domain/ids";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../api/useAction";
import { useMember } from "../../session/useSession";
import { ChoiceField } from "../common/ChoiceField";
import { FieldPair } from "../common/FieldPair";
import { FormField, FormSheet, FormText } from "../common/Form";
import { FormNumber } from "../common/FormNumber";
import { formatNumberInput, parseNumberInput, typedNumberSchema } from "../common/numberInput";
import { Text } from "../common/Text";
import { useSchemaForm } from "../common/useSchemaForm";
import { DeleteButton } from "../goal/DeleteButton";
import { likelyLead } from "../goal/owners";
import { PersonIdField } from "../team/PersonIdField";
import { topicsOf } from "./useObjectives";

const formSchema = addKeyResultSchema.extend({
  startValue: typedNumberSchema,
  targetValue: typedNumberSchema,
});

type Props = { objective: Objective; keyResult?: KeyResult; onClose(): void };

/** Adds a key result, or edits the one given. */
export function KeyResultSheet({ objective, keyResult, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  const save = useAction<AddKeyResult>(topicsOf(objective.id), (api, json) =>
    keyResult
      ? api<KeyResultRoute>()["key-results"][":id"].$patch({ param: { id: keyResult.id }, json })
      : api<KeyResultRoute>().objectives[":id"]["key-results"].$post({ param: { id: objective.id }, json }),
  );
  const initial: Partial<KeyResult> = keyResult ?? {};
  const {
    id = newId(keyResultIdSchema),
    title = "",
    startValue = 0,
    direction = "up",
    unit = "",
    ownerId,
  } = initial;
  const form = useSchemaForm(
    formSchema,
    {
      id,
      title,
      direction,
      unit,
      ownerId,
      startValue: formatNumberInput(startValue),
      targetValue: formatNumberInput(initial.targetValue),
    },
    (json) => save.submit(json).then(onClose),
  );
  const [start, target] = form.watch(["startValue", "targetValue"]).map(parseNumberInput);
  const owner = keyResult
    ? { id: keyResult.ownerId, name: keyResult.ownerName }
    : likelyLead(objective, user);
  const directions = DIRECTIONS.map((value) => ({ value, label: t(`keyResult.hold.${value}`) }));

  return (
    <FormSheet form={form} title={t(keyResult ? "keyResult.edit" : "keyResult.add")} onClose={onClose}>
      <FormText
        form={form}
        name="title"
        label={t("keyResult.name")}
        placeholder={t("keyResult.namePlaceholder")}
        autoFocus={!keyResult}
      />
      <FieldPair>
        <FormNumber form={form} name="startValue" label={t("keyResult.start")} />
        <FormNumber form={form} name="targetValue" label={t("keyResult.target")} />
      </FieldPair>
      {start !== null && start === target && (
        <FormField form={form} name="direction">
          {(field) => <ChoiceField {...field} label={t("keyResult.hold.label")} options={directions} />}
        </FormField>
      )}
      {keyResult && (start !== startValue || target !== keyResult.targetValue) && (
        <Text variant="note">{t("keyResult.keepsHistory")}</Text>
      )}
      <FormText
        form={form}
        name="unit"
        label={t("goal.unit")}
        placeholder={t("goal.unitPlaceholder")}
        autoCapitalize="none"
      />
      <FormField form={form} name="ownerId">
        {(field) => <PersonIdField {...field} label={t("goal.owner")} fallback={owner} />}
      </FormField>
      {keyResult && (
        <DeleteButton
          kind="keyResult"
          name={title}
          topics={topicsOf(objective.id)}
          send={(api) => api<KeyResultRoute>()["key-results"][":id"].$delete({ param: { id } })}
          closeSheet={onClose}
        />
      )}
    </FormSheet>
  );
}
