import { t } from "@quarterbeat/i18n";

import { EMAIL_INPUT, NEW_PASSWORD_INPUT } from "../common/inputKinds";
import type { TextFieldProps } from "../common/TextField";
import type { TrackerKind } from "./trackerKinds";

export function getEmailFieldProps(): TextFieldProps {
  return {
    ...EMAIL_INPUT,
    autoComplete: "off",
    label: t("integration.connect.email"),
    hint: t("integration.connect.emailHint"),
  };
}

export function getTokenFieldProps(kind: TrackerKind): TextFieldProps {
  return {
    // Browsers autofill any other kind of secret field with the user's own password.
    ...NEW_PASSWORD_INPUT,
    label: t(`integration.kinds.${kind}.token`),
    hint: t(`integration.kinds.${kind}.tokenHint`),
  };
}
