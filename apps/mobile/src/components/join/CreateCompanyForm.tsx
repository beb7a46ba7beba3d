import type { FoundingRoute } from "@quarterbeat/backend/feature/company/foundingRoute";
import { createCompanySchema } from "@quarterbeat/contract/company";
import { companyIdSchema, newId } from "@quarterbeat/domain/ids";
import { formatMonth } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { accountApi, bodyOf } from "../../api/client";
import { refreshAccount } from "../../session/refreshAccount";
import { FormField, FormSubmit, FormText } from "../common/Form";
import { Select } from "../common/Select";
import { useSchemaForm } from "../common/useSchemaForm";

const MONTHS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: formatMonth(index + 1),
}));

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
        {(field) => (
          <Select {...field} label={t("join.startMonth")} hint={t("join.startMonthHint")} options={MONTHS} />
        )}
      </FormField>
      <FormSubmit form={form} label={t("join.create")} />
    </>
  );
}
