import { API_ROOT } from "@quarterbeat/contract/http";
import { t } from "@quarterbeat/i18n";
import type { ReactNode } from "react";
import { z } from "zod";

import { toApiError } from "../../api/apiError";
import { http } from "../../api/http";
import { changeServerAddress, useServerAddress } from "../../session/serverAddress";
import { Button } from "../common/Button";
import { FormSubmit, FormText } from "../common/Form";
import { ADDRESS_INPUT } from "../common/inputKinds";
import { useAndroidBack } from "../common/useAndroidBack";
import { useSchemaForm } from "../common/useSchemaForm";
import { Entrance } from "./Entrance";

const serverSchema = z.object({
  url: z
    .string()
    .trim()
    .transform((typed) => (typed.includes("://") ? typed : `https://${typed}`))
    .pipe(z.url({ protocol: /^https?$/, error: t("device.server.invalid") }))
    .transform((url) => new URL(url).origin),
});

/** Ours is the server that turns down a stranger in our own words. */
function isQuarterbeat(url: string): Promise<boolean> {
  return http.get("/me", { baseURL: url + API_ROOT, "axios-retry": { retries: 0 } }).then(
    () => false,
    (error: unknown) => toApiError(error).code === "unauthenticated",
  );
}

/** Companies host their own server, so a phone has to be told where it is. */
export function ServerStep({ onDone }: { onDone(): void }): ReactNode {
  const current = useServerAddress().url;
  useAndroidBack(current ? onDone : undefined);
  const form = useSchemaForm(serverSchema, { url: current }, async ({ url }): Promise<void> => {
    if (!(await isQuarterbeat(url))) return form.setError("url", { message: t("device.server.notFound") });
    await changeServerAddress(url);
    onDone();
  });
  return (
    <Entrance
      title={t("device.server.title")}
      intro={t("device.server.intro")}
      links={current ? <Button variant="plain" label={t("common.cancel")} onPress={onDone} /> : null}
    >
      <FormText
        form={form}
        name="url"
        label={t("device.server.address")}
        placeholder={t("device.server.example")}
        {...ADDRESS_INPUT}
      />
      <FormSubmit form={form} label={t("device.server.connect")} />
    </Entrance>
  );
}
