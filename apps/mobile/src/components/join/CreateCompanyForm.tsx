import type { FoundingRoute } from "@quarterbeat/backend/feature/company/foundingRoute";
import { createCompanySchema } from "@quarterbeat/contract/company";
import { companyIdSchema, newId } from "@quarterbeat/domain/ids";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { accountApi, bodyOf } from "../../api/client";
import { refreshAccount } from "../../session/refreshAccount";
import { FormField, FormSubmit, FormText } from "../common/Form";
import { useSchemaForm } from "../common/useSchemaForm";
import { StartMonthField } from "../organisation/StartMonthField";

export function CreateCompanyForm(): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(
    createCompanySchema,
    { id: newId(companyIdSchema), name: "", quarterStartMonth: 1 },
    async (json) => {
      const company = await bodyOf(accountApi<FoundingRoute>().companies.$post({ json }));
      await refreshAccount(company.id);
    },
  );
  return (
    <>
      <FormText
        form={form}
        name="name"
        label={t("join.companyName")}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <FormField form={form} name="quarterStartMonth">
        {(field) => <StartMonthField {...field} />}
      </FormField>
      <FormSubmit form={form} label={t("join.create")} />
    </>
  );
}
