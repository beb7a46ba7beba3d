import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { toApiError } from "../../api/apiError";
import { Button } from "../common/Button";
import { showToast } from "../common/toast";

export function ResendButton({ resend }: { resend(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const onPress = (): Promise<void> =>
    resend().then(
      () => showToast(t("auth.resent")),
      (error) => showToast(toApiError(error).message),
    );
  return <Button variant="plain" label={t("auth.resend")} onPress={onPress} className="-my-2" />;
}
