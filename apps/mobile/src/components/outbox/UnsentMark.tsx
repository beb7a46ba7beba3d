import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../common/Icon";

/** Marks a row whose change has not reached the server yet. */
export function UnsentMark({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("outbox.unsent")} className={className}>
      <Icon icon={CloudUpload} size={16} />
    </View>
  );
}
