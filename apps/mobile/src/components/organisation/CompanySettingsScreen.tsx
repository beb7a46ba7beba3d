import type { CompanyRoute } from "@quarterbeat/backend/feature/company/companyRoute";
import { type CompanySettings, type EditCompany, editCompanySchema } from "@quarterbeat/contract/company";
import { OKRS_TOPIC } from "@quarterbeat/contract/objective";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { formatMonth } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../api/useAction";
import { useRead } from "../../api/useRead";
import { Card } from "../common/Card";
import { Field } from "../common/Field";
import { FormField, FormSubmit, FormText } from "../common/Form";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";
import { QuarterPreview } from "./QuarterPreview";
import { StartMonthField } from "./StartMonthField";

function CompanyForm({
  settings: { name, quarterStartMonth, can },
}: {
  settings: CompanySettings;
}): ReactNode {
  const { t } = useTranslation();
  const save = useAction([ORGANISATION_TOPIC], (api, json: EditCompany) =>
    api<CompanyRoute>().settings.$patch({ json }),
  );
  const form = useSchemaForm(editCompanySchema, { name, quarterStartMonth }, async (edits) => {
    await save.submit(edits);
    showToast(t("common.saved"));
  });
  return (
    <Card>
      <FormText form={form} name="name" label={t("join.companyName")} autoCapitalize="words" />
      {can.changeStartMonth ? (
        <FormField form={form} name="quarterStartMonth">
          {(field) => <StartMonthField {...field} />}
        </FormField>
      ) : (
        <>
          <Field label={t("join.startMonth")} hint={t("company.startMonthFixed")}>
            <Text>{formatMonth(quarterStartMonth)}</Text>
          </Field>
          <QuarterPreview startMonth={quarterStartMonth} />
        </>
      )}
      <FormSubmit compact form={form} label={t("common.save")} />
    </Card>
  );
}

export function CompanySettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const read = useRead({
    key: ["companySettings"],
    topics: [ORGANISATION_TOPIC, OKRS_TOPIC],
    fetch: (api) => api<CompanyRoute>().settings.$get(),
  });
  return (
    <Screen narrow title={t("settings.CompanySettings.title")}>
      <Loaded read={read} skeletonCards={1}>
        {(settings) => <CompanyForm key={JSON.stringify(settings)} settings={settings} />}
      </Loaded>
    </Screen>
  );
}
