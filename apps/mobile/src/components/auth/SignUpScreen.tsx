import { SHORTEST_PASSWORD, type SignIn, signUpSchema } from "@quarterbeat/contract/auth";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useWaitingLink } from "../../navigation/links";
import { Button } from "../common/Button";
import { FormSubmit, FormText } from "../common/Form";
import { EMAIL_INPUT, NEW_PASSWORD_INPUT } from "../common/inputKinds";
import { useSchemaForm } from "../common/useSchemaForm";
import { authApi } from "./authApi";
import { deviceTimezone } from "./deviceTimezone";
import { Entrance } from "./Entrance";
import { useServerChoice } from "./useServerChoice";
import { VerifyStep } from "./VerifyStep";

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const isInvited = useWaitingLink(({ target }) => target?.name === "Join");
  const server = useServerChoice();
  const [sent, setSent] = useState<SignIn>();
  const form = useSchemaForm(
    signUpSchema,
    { name: "", email: "", password: "", timezone: deviceTimezone() },
    async (json) => {
      await authApi["sign-up"].$post({ json });
      setSent(json);
    },
  );

  if (server.step) return server.step;
  if (sent)
    return (
      <VerifyStep
        {...sent}
        intro={t("auth.verifyBody", { email: sent.email })}
        onBack={() => setSent(undefined)}
      />
    );
  return (
    <Entrance
      title={t("auth.signUpTitle")}
      intro={isInvited ? t("auth.invited") : undefined}
      links={
        <>
          <Button variant="plain" label={t("auth.toSignIn")} to={["SignIn"]} />
          {server.link}
        </>
      }
    >
      <FormText form={form} name="name" label={t("auth.name")} autoComplete="name" autoCapitalize="words" />
      <FormText form={form} name="email" label={t("auth.email")} {...EMAIL_INPUT} />
      <FormText
        form={form}
        name="password"
        label={t("auth.password")}
        hint={t("auth.passwordHint", { min: SHORTEST_PASSWORD })}
        {...NEW_PASSWORD_INPUT}
      />
      <FormSubmit form={form} label={t("auth.signUp")} />
    </Entrance>
  );
}
