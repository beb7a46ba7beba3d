import type { JoinRoute } from "@quarterbeat/backend/feature/invite/inviteRoute";
import { acceptInviteSchema } from "@quarterbeat/contract/invite";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { accountApi, bodyOf } from "../../api/client";
import { goBack } from "../../navigation/go";
import { refreshAccount } from "../../session/refreshAccount";
import { currentMembership, useSession } from "../../session/useSession";
import { FormSubmit, FormText } from "../common/Form";
import { useSchemaForm } from "../common/useSchemaForm";

export function InviteCodeForm({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const openCompanyId = currentMembership(useSession())?.companyId;
  const form = useSchemaForm(acceptInviteSchema, { code }, async (json) => {
    const { companyId } = await bodyOf(accountApi<JoinRoute>().invites.accept.$post({ json }));
    if (companyId === openCompanyId) goBack();
    else await refreshAccount(companyId);
  });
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
