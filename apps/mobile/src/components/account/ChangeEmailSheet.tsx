import type { CredentialsRoute } from "@quarterbeat/backend/feature/auth/credentialsRoute";
import { type SignIn, signInSchema, verifySchema } from "@quarterbeat/contract/auth";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { accountApi } from "../../api/client";
import { refreshAccount } from "../../session/refreshAccount";
import { ResendButton } from "../auth/ResendButton";
import { FormSheet, FormText } from "../common/Form";
import { CODE_INPUT, EMAIL_INPUT, PASSWORD_INPUT } from "../common/inputKinds";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";

const emailApi = accountApi<CredentialsRoute>().me.email;

function CodeSheet({ asked, onClose }: { asked: SignIn; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { email } = asked;
  const form = useSchemaForm(verifySchema, { ...asked, code: "" }, async (json) => {
    await emailApi.$put({ json });
    await refreshAccount();
    onClose();
    showToast(t("account.email.changed", { email }));
  });
  return (
    <FormSheet form={form} title={t("auth.verifyTitle")} submitLabel={t("auth.verify")} onClose={onClose}>
      <Text>{t("account.email.sent", { email })}</Text>
      <FormText form={form} name="code" label={t("auth.code")} {...CODE_INPUT} />
      <ResendButton resend={() => emailApi.code.$post({ json: asked })} />
    </FormSheet>
  );
}

export function ChangeEmailSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<SignIn>();
  const form = useSchemaForm(signInSchema, { email: "", password: "" }, async (json) => {
    await emailApi.code.$post({ json });
    setAsked(json);
  });
  if (asked) return <CodeSheet asked={asked} onClose={onClose} />;
  return (
    <FormSheet
      form={form}
      title={t("account.email.change")}
      submitLabel={t("auth.sendCode")}
      onClose={onClose}
    >
      <FormText
        autoFocus
        form={form}
        name="email"
        label={t("account.email.new")}
        hint={t("account.email.hint")}
        {...EMAIL_INPUT}
      />
      <FormText form={form} name="password" label={t("account.currentPassword")} {...PASSWORD_INPUT} />
    </FormSheet>
  );
}
