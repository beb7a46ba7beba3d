import type {
  ConnectionRoute,
  IntegrationRoute,
} from "@quarterbeat/backend/feature/integration/integrationRoute";
import {
  type Connect,
  type Credentials,
  connectSchema,
  credentialsSchema,
  INTEGRATIONS_TOPIC,
  type Integration,
} from "@quarterbeat/contract/integration";
import { integrationIdSchema, newId } from "@quarterbeat/domain/ids";
import { t } from "@quarterbeat/i18n";
import type { ReactNode } from "react";

import { bodyOf } from "../../api/client";
import { useAction } from "../../api/useAction";
import { go } from "../../navigation/go";
import { useMember } from "../../session/useSession";
import { FormSheet, FormText } from "../common/Form";
import { Text } from "../common/Text";
import type { TextFieldProps } from "../common/TextField";
import { showToast } from "../common/toast";
import { useSchemaForm } from "../common/useSchemaForm";
import { kindOf, TRACKERS, type TrackerKind } from "./trackerKinds";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false, autoComplete: "off" } as const;

function emailField(): TextFieldProps {
  return {
    ...VERBATIM,
    inputMode: "email",
    label: t("integration.connect.email"),
    hint: t("integration.connect.emailHint"),
  };
}

function tokenField(kind: TrackerKind): TextFieldProps {
  return {
    ...VERBATIM,
    secureTextEntry: true,
    // Browsers fill any other secret field with the person's own password.
    autoComplete: "new-password",
    label: t(`integration.kinds.${kind}.token`),
    hint: t(`integration.kinds.${kind}.tokenHint`),
  };
}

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
        {...VERBATIM}
        inputMode="url"
        label={t(`integration.kinds.${kind}.address`)}
        placeholder={t(`integration.kinds.${kind}.example`)}
        hint={t(`integration.kinds.${kind}.addressHint`)}
      />
      {needsEmail && <FormText form={form} name="accountEmail" {...emailField()} />}
      <FormText form={form} name="token" {...tokenField(kind)} />
      <Text variant="note">{t("integration.connect.safety")}</Text>
    </FormSheet>
  );
}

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
      {accountEmail !== null && <FormText form={form} name="accountEmail" {...emailField()} />}
      <FormText form={form} name="token" {...tokenField(kindOf(integration))} />
    </FormSheet>
  );
}
