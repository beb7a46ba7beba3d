import { t } from "@quarterbeat/i18n";
import { setStringAsync } from "expo-clipboard";

import { showToast } from "./toast";

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast(t("common.copied"));
}
