import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormSubmit, FormText } from "../common/Form";
import { useAcceptInviteForm } from "./useAcceptInviteForm";

export function InviteCodeForm({ code = "" }: { code?: string }): ReactNode {
  const { t } = useTranslation();
  const form = useAcceptInviteForm(code);
  return (
    <>
      <FormText
        form={form}
        name="code"
        label={t("join.code")}
        hint={t("join.codeHint")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormSubmit form={form} label={t("join.join")} />
    </>
  );
}
