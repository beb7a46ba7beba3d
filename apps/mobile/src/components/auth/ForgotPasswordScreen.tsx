import { addressSchema, resetPasswordSchema, SHORTEST_PASSWORD } from "@quarterbeat/contract/auth";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { bodyOf } from "../../api/client";
import { beginSession } from "../../session/sessionStore";
import { Button } from "../common/Button";
import { FormSubmit, FormText } from "../common/Form";
import { CODE_INPUT, EMAIL_INPUT, NEW_PASSWORD_INPUT } from "../common/inputKinds";
import { useAndroidBack } from "../common/useAndroidBack";
import { useSchemaForm } from "../common/useSchemaForm";
import { authApi } from "./authApi";
import { Entrance } from "./Entrance";
import { ResendButton } from "./ResendButton";

const askForCode = (email: string): Promise<unknown> => authApi["forgot-password"].$post({ json: { email } });

function NewPasswordForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(resetPasswordSchema, { email, code: "", password: "" }, async (json) =>
    beginSession(await bodyOf(authApi["reset-password"].$post({ json }))),
  );
  return (
    <>
      <FormText form={form} name="code" label={t("auth.code")} {...CODE_INPUT} />
      <FormText
        form={form}
        name="password"
        label={t("auth.newPassword")}
        hint={t("auth.passwordHint", { min: SHORTEST_PASSWORD })}
        {...NEW_PASSWORD_INPUT}
      />
      <FormSubmit form={form} label={t("auth.setPassword")} />
      <ResendButton resend={() => askForCode(email)} />
    </>
  );
}

export function ForgotPasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState<string>();
  const form = useSchemaForm(addressSchema, { email: "" }, async ({ email }) => {
    await askForCode(email);
    setSentTo(email);
  });
  const showAddressStep = (): void => setSentTo(undefined);
  useAndroidBack(sentTo ? showAddressStep : undefined);

  const links = (
    <>
      {sentTo ? <Button variant="plain" label={t("auth.otherAddress")} onPress={showAddressStep} /> : null}
      <Button variant="plain" label={t("auth.backToSignIn")} to={["SignIn"]} />
    </>
  );
  return (
    <Entrance
      title={t("auth.forgotTitle")}
      intro={sentTo ? t("auth.resetBody", { email: sentTo }) : t("auth.forgotBody")}
      links={links}
    >
      {sentTo ? (
        <NewPasswordForm email={sentTo} />
      ) : (
        <>
          <FormText form={form} name="email" label={t("auth.email")} {...EMAIL_INPUT} />
          <FormSubmit form={form} label={t("auth.sendCode")} />
        </>
      )}
    </Entrance>
  );
}
