import { type SignIn, signInSchema } from "@quarterbeat/contract/auth";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { toApiError } from "../../api/apiError";
import { bodyOf } from "../../api/client";
import { beginSession } from "../../session/sessionStore";
import { Button } from "../common/Button";
import { FormSubmit, FormText } from "../common/Form";
import { EMAIL_INPUT, PASSWORD_INPUT } from "../common/inputKinds";
import { useSchemaForm } from "../common/useSchemaForm";
import { authApi } from "./authApi";
import { Entrance } from "./Entrance";
import { useServerChoice } from "./useServerChoice";
import { VerifyStep } from "./VerifyStep";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const server = useServerChoice();
  const [unverified, setUnverified] = useState<SignIn>();
  const form = useSchemaForm(signInSchema, { email: "", password: "" }, async (json) => {
    try {
      await beginSession(await bodyOf(authApi["sign-in"].$post({ json })));
    } catch (error) {
      if (toApiError(error).code !== "email_unverified") throw error;
      setUnverified(json);
    }
  });

  if (server.step) return server.step;
  if (unverified)
    return (
      <VerifyStep
        {...unverified}
        intro={t("errors.code.email_unverified")}
        onBack={() => setUnverified(undefined)}
      />
    );
  return (
    <Entrance
      title={t("auth.signIn")}
      links={
        <>
          <Button variant="plain" label={t("auth.toSignUp")} to={["SignUp"]} />
          {server.link}
        </>
      }
    >
      <FormText form={form} name="email" label={t("auth.email")} {...EMAIL_INPUT} />
      <FormText form={form} name="password" label={t("auth.password")} {...PASSWORD_INPUT} />
      <FormSubmit form={form} label={t("auth.signIn")} />
      <Button variant="plain" label={t("auth.forgot")} to={["ForgotPassword"]} className="-my-2" />
    </Entrance>
  );
}
