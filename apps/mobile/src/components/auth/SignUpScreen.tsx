import { SHORTEST_PASSWORD, type SignIn, signUpSchema } from "@quarterbeat/contract/auth";
import { isTimezone } from "@quarterbeat/domain/time/calendar";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useWaitingLink } from "../../navigation/addresses";
import { Button } from "../common/Button";
import { FormSubmit, FormText } from "../common/Form";
import { useSchemaForm } from "../common/useSchemaForm";
import { authApi } from "./authApi";
import { Entrance } from "./Entrance";
import { EMAIL_INPUT, NEW_PASSWORD_INPUT } from "./inputKinds";
import { VerifyStep } from "./VerifyStep";

function deviceTimezone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isTimezone(timeZone) ? timeZone : "UTC";
}

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const isInvited = useWaitingLink(({ target }) => target?.name === "Join");
  const [sent, setSent] = useState<SignIn>();
  const form = useSchemaForm(
    signUpSchema,
    { name: "", email: "", password: "", timezone: deviceTimezone() },
    async (json) => {
      await authApi["sign-up"].$post({ json });
      setSent(json);
    },
  );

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
      links={<Button variant="plain" label={t("auth.toSignIn")} to={["SignIn"]} />}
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
