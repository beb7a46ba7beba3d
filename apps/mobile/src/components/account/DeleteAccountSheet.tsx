import type { AccountRoute } from "@quarterbeat/backend/feature/account/accountRoute";
import { ownPasswordSchema } from "@quarterbeat/contract/auth";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { accountApi } from "../../api/client";
import { useSession } from "../../session/useSession";
import { clearLocalSession } from "../../session/useSignOut";
import { FormSheet, FormText } from "../common/Form";
import { PASSWORD_INPUT } from "../common/inputKinds";
import { Notice } from "../common/Notice";
import { Text } from "../common/Text";
import { useSchemaForm } from "../common/useSchemaForm";

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const form = useSchemaForm(ownPasswordSchema, { password: "" }, async (json) => {
    await accountApi<AccountRoute>().me.delete.$post({ json });
    await clearLocalSession(session);
  });
  return (
    <FormSheet
      danger
      form={form}
      title={t("account.delete.title")}
      submitLabel={t("account.delete.confirm")}
      onClose={onClose}
    >
      <Text>{t("account.delete.body")}</Text>
      <Notice tone="warn" icon={TriangleAlert} text={t("account.delete.warning")} />
      <FormText form={form} name="password" label={t("account.currentPassword")} {...PASSWORD_INPUT} />
    </FormSheet>
  );
}
