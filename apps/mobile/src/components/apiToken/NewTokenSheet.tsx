import { API_TOKENS_TOPIC, type CreatedApiToken, createApiTokenSchema } from "@quarterbeat/contract/apiToken";
import { API_TOKEN_ACCESS_LEVELS } from "@quarterbeat/domain/apiToken/access";
import { apiTokenIdSchema, newId } from "@quarterbeat/domain/ids";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { bodyOf } from "../../api/client";
import { useAction } from "../../api/useAction";
import { Field } from "../common/Field";
import { FormField, FormSheet, FormText } from "../common/Form";
import { Icon } from "../common/Icon";
import { PASSWORD_INPUT } from "../common/inputKinds";
import { OptionList } from "../common/PickerSheet";
import { useSchemaForm } from "../common/useSchemaForm";
import { ACCESS_STYLES } from "./accessStyles";
import { apiTokensApi } from "./apiTokensApi";

const formSchema = createApiTokenSchema.omit({ id: true });

type Props = { onCreated(created: CreatedApiToken): void; onClose(): void };

export function NewTokenSheet({ onCreated, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  // Each attempt has a new id, because the response to a replayed id omits the token.
  const create = useAction([API_TOKENS_TOPIC], (_api, values: z.infer<typeof formSchema>) =>
    bodyOf(apiTokensApi.$post({ json: { ...values, id: newId(apiTokenIdSchema) } })),
  );
  const form = useSchemaForm(formSchema, { name: "", access: "read", password: "" }, async (values) => {
    onCreated(await create.submit(values));
    onClose();
  });
  const accessOptions = API_TOKEN_ACCESS_LEVELS.map((access) => ({
    value: access,
    label: t(`apiToken.access.${access}.name`),
    note: t(`apiToken.access.${access}.note`),
    leading: <Icon icon={ACCESS_STYLES[access].icon} />,
  }));

  return (
    <FormSheet form={form} title={t("apiToken.new")} submitLabel={t("apiToken.create")} onClose={onClose}>
      <FormText
        autoFocus
        form={form}
        name="name"
        label={t("apiToken.name")}
        hint={t("apiToken.nameHint")}
        autoComplete="off"
      />
      <Field label={t("apiToken.access.label")}>
        <FormField form={form} name="access">
          {({ value, onChange }) => <OptionList options={accessOptions} value={value} onPick={onChange} />}
        </FormField>
      </Field>
      <FormText form={form} name="password" label={t("account.currentPassword")} {...PASSWORD_INPUT} />
    </FormSheet>
  );
}
