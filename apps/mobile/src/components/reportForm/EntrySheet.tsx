import { nameSchema } from "@quarterbeat/contract/fields";
import { addQuestionSchema } from "@quarterbeat/contract/reportForm";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { newId, type TeamId, uuidSchema } from "@quarterbeat/domain/ids";
import { QUESTION_KINDS } from "@quarterbeat/domain/pulse/pulse";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../api/useAction";
import { ChoiceField } from "../common/ChoiceField";
import { FormField, FormSheet, FormText } from "../common/Form";
import { useSchemaForm } from "../common/useSchemaForm";
import type { Entry, FormPart, NewEntry } from "./formParts";

const formSchema = addQuestionSchema.pick({ kind: true }).extend({ id: uuidSchema, words: nameSchema });

type Props = { part: FormPart; teamId: TeamId | null; entry?: Entry; onClose(): void };

/** Rewords `entry`, or without one, adds an entry. */
export function EntrySheet({ part, teamId, entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const save = useAction([ORGANISATION_TOPIC], (api, values: NewEntry) =>
    entry ? part.edit(api, { id: entry.id, words: values.words }) : part.add(api, values),
  );
  const form = useSchemaForm(
    formSchema,
    { id: newId(uuidSchema), words: entry?.words ?? "", kind: "stars" },
    (values) => save.submit({ ...values, teamId }).then(onClose),
  );
  const kinds = QUESTION_KINDS.map((value) => ({ value, label: t(`reportForm.kinds.${value}`) }));

  return (
    <FormSheet
      form={form}
      title={t(`reportForm.${part.name}.${entry ? "edit" : "add"}`)}
      submitLabel={entry ? undefined : t("common.add")}
      onClose={onClose}
    >
      <FormText
        autoFocus
        form={form}
        name="words"
        label={t(`reportForm.${part.name}.label`)}
        hint={t(`reportForm.${part.name}.hint`)}
      />
      {part.name === "question" && !entry && (
        <FormField form={form} name="kind">
          {(field) => (
            <ChoiceField
              {...field}
              label={t("reportForm.answerKind")}
              hint={t("reportForm.kindHint")}
              options={kinds}
            />
          )}
        </FormField>
      )}
    </FormSheet>
  );
}
