import type { CredentialsRoute } from "@quarterbeat/backend/feature/auth/credentialsRoute";
import { DEVICES_TOPIC } from "@quarterbeat/contract/account";
import { type ChangePassword, changePasswordSchema, SHORTEST_PASSWORD } from "@quarterbeat/contract/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { accountApi } from "../../api/client";
import { useAction } from "../../api/useAction";
import { FormSheet, FormText } from "../common/Form";
import { NEW_PASSWORD_INPUT, PASSWORD_INPUT } from "../common/inputKinds";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";

export function ChangePasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const change = useAction([DEVICES_TOPIC], (_api, json: ChangePassword) =>
    accountApi<CredentialsRoute>().me.password.$put({ json }),
  );
  const form = useSchemaForm(changePasswordSchema, { password: "", newPassword: "" }, async (passwords) => {
    await change.submit(passwords);
    onClose();
    showToast(t("account.password.changed"));
  });
  return (
    <FormSheet form={form} title={t("account.password.change")} onClose={onClose}>
      <FormText
        autoFocus
        form={form}
        name="password"
        label={t("account.currentPassword")}
        {...PASSWORD_INPUT}
      />
      <FormText
        form={form}
        name="newPassword"
        label={t("auth.newPassword")}
        hint={t("auth.passwordHint", { min: SHORTEST_PASSWORD })}
        {...NEW_PASSWORD_INPUT}
      />
    </FormSheet>
  );
}
