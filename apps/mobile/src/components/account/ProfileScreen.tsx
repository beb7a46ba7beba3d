import type { AccountRoute } from "@quarterbeat/backend/feature/account/accountRoute";
import { type Profile, profileSchema } from "@quarterbeat/contract/account";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { accountApi } from "../../api/client";
import { useAction } from "../../api/useAction";
import { useSession } from "../../session/useSession";
import type { ThemeChoice } from "../../theme/applyThemeChoice";
import { useThemeChoice } from "../../theme/theme";
import { Card } from "../common/Card";
import { Choices } from "../common/Choices";
import { FormField, FormSubmit, FormText } from "../common/Form";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";
import { TimezoneField } from "./TimezoneField";

const THEMES: ThemeChoice[] = ["system", "light", "dark"];

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { name, timezone } = useSession().user;
  const theme = useThemeChoice();
  const save = useAction([ORGANISATION_TOPIC], (_api, json: Profile) =>
    accountApi<AccountRoute>().me.$patch({ json }),
  );
  const form = useSchemaForm(profileSchema, { name, timezone }, async (profile) => {
    await save.submit(profile);
    showToast(t("common.saved"));
  });

  return (
    <Screen narrow title={t("settings.Profile.title")}>
      <Card>
        <FormText form={form} name="name" label={t("auth.name")} autoComplete="name" autoCapitalize="words" />
        <FormField form={form} name="timezone">
          {(field) => <TimezoneField {...field} />}
        </FormField>
        <FormSubmit compact form={form} label={t("common.save")} />
      </Card>
      <Card title={t("account.theme.title")} action={<Text variant="note">{t("account.theme.note")}</Text>}>
        <Choices
          label={t("account.theme.title")}
          options={THEMES.map((value) => ({ value, label: t(`account.theme.${value}`) }))}
          value={theme.choice}
          onChange={(choice) => useThemeChoice.setState({ choice })}
        />
      </Card>
    </Screen>
  );
}
