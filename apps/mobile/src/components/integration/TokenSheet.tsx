import type { ConnectionRoute } from "@quarterbeat/backend/feature/integration/connectionRoute";
import {
  type Credentials,
  credentialsSchema,
  INTEGRATIONS_TOPIC,
  type Integration,
} from "@quarterbeat/contract/integration";
import { t } from "@quarterbeat/i18n";
import type { ReactNode } from "react";

import { useAction } from "../../api/useAction";
import { FormSheet, FormText } from "../common/Form";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";
import { getEmailFieldProps, getTokenFieldProps } from "./credentialFields";
import { kindOf } from "./trackerKinds";

export function TokenSheet({
  integration,
  onClose,
}: {
  integration: Integration;
  onClose(): void;
}): ReactNode {
  const { id, accountEmail } = integration;
  const replace = useAction([INTEGRATIONS_TOPIC], (api, json: Credentials) =>
    api<ConnectionRoute>().integrations[":id"].token.$put({ param: { id }, json }),
  );
  const form = useSchemaForm(
    credentialsSchema,
    { accountEmail: accountEmail ?? undefined, token: "" },
    async (values) => {
      await replace.submit(values);
      onClose();
      showToast(t("integration.token.done"));
    },
  );
  return (
    <FormSheet
      form={form}
      title={t("integration.token.replace")}
      submitLabel={t("integration.token.submit")}
      onClose={onClose}
    >
      {accountEmail !== null && <FormText form={form} name="accountEmail" {...getEmailFieldProps()} />}
      <FormText form={form} name="token" {...getTokenFieldProps(kindOf(integration))} />
    </FormSheet>
  );
}
