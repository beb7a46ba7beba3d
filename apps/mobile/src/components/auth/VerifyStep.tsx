import { type SignIn, verifySchema } from "@quarterbeat/contract/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { bodyOf } from "../../api/client";
import { beginSession } from "../../session/sessionStore";
import { Button } from "../common/Button";
import { FormSubmit, FormText } from "../common/Form";
import { CODE_INPUT } from "../common/inputKinds";
import { useAndroidBack } from "../common/useAndroidBack";
import { useSchemaForm } from "../common/useSchemaForm";
import { authApi } from "./authApi";
import { Entrance } from "./Entrance";
import { ResendButton } from "./ResendButton";

/** Not a route, because it needs `password`, which must not appear in a URL. */
export function VerifyStep({
  email,
  password,
  intro,
  onBack,
}: SignIn & { intro: string; onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(verifySchema, { email, password, code: "" }, async (json) =>
    beginSession(await bodyOf(authApi.verify.$post({ json }))),
  );
  useAndroidBack(onBack);
  return (
    <Entrance
      title={t("auth.verifyTitle")}
      intro={intro}
      links={<Button variant="plain" label={t("auth.otherAddress")} onPress={onBack} />}
    >
      <FormText form={form} name="code" label={t("auth.code")} {...CODE_INPUT} />
      <FormSubmit form={form} label={t("auth.verify")} />
      <ResendButton resend={() => authApi["resend-code"].$post({ json: { email } })} />
    </Entrance>
  );
}
