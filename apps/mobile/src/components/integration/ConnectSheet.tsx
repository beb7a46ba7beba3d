import type { ConnectionRoute } from "@quarterbeat/backend/feature/integration/connectionRoute";
import type { IntegrationRoute } from "@quarterbeat/backend/feature/integration/integrationRoute";
import { type Connect, connectSchema, INTEGRATIONS_TOPIC } from "@quarterbeat/contract/integration";
import { integrationIdSchema, newId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";
import type { ReactNode } from "react";

import { bodyOf } from "../../api/client";
import { useAction } from "../../api/useAction";
import { go } from "../../navigation/go";
import { useMember } from "../../session/useSession";
import { FormSheet, FormText } from "../common/Form";
import { ADDRESS_INPUT } from "../common/inputKinds";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";
import { getEmailFieldProps, getTokenFieldProps } from "./credentialFields";
import { TRACKERS, type TrackerKind } from "./trackerKinds";

export function ConnectSheet({ kind, onClose }: { kind: TrackerKind; onClose(): void }): ReactNode {
  const { user } = useMember();
  const needsEmail = kind === "jiraCloud";
  const connect = useAction([INTEGRATIONS_TOPIC], async (api, json: Connect) => {
    const account = await bodyOf(api<ConnectionRoute>().integrations.test.$post({ json }));
    await api<IntegrationRoute>().integrations.$post({ json });
    return account;
  });
  const form = useSchemaForm(
    connectSchema,
    {
      id: newId(integrationIdSchema),
      provider: TRACKERS[kind].provider,
      baseUrl: TRACKERS[kind].usualAddress,
      accountEmail: needsEmail ? user.email : null,
      token: "",
      projectKeys: [],
      importing: false,
    },
    async (values) => {
      showToast(t("integration.connect.done", await connect.submit(values)));
      onClose();
      go("Integration", { id: values.id });
    },
  );
  return (
    <FormSheet
      form={form}
      title={t("integration.connect.title", { name: t(`integration.kinds.${kind}.name`) })}
      submitLabel={t("integration.connect.submit")}
      onClose={onClose}
    >
      <FormText
        form={form}
        name="baseUrl"
        {...ADDRESS_INPUT}
        autoComplete="off"
        label={t(`integration.kinds.${kind}.address`)}
        placeholder={t(`integration.kinds.${kind}.example`)}
        hint={t(`integration.kinds.${kind}.addressHint`)}
      />
      {needsEmail && <FormText form={form} name="accountEmail" {...getEmailFieldProps()} />}
      <FormText form={form} name="token" {...getTokenFieldProps(kind)} />
      <Text variant="note">{t("integration.connect.safety")}</Text>
    </FormSheet>
  );
}
