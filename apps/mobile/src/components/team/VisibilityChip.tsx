import type { Visibility } from "@quarterbeat/domain/organisation/roles";
import type { LucideIcon } from "lucide-react-native";
import Building from "lucide-react-native/icons/building";
import Lock from "lucide-react-native/icons/lock";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Tone } from "../../theme/theme";
import { Chip } from "../common/Chip";

export const VISIBILITY_LOOKS: Record<Visibility, { icon: LucideIcon; tone: Tone }> = {
  company: { icon: Building, tone: "neutral" },
  team: { icon: Users, tone: "accent" },
  private: { icon: Lock, tone: "warn" },
};

export function VisibilityChip({ visibility }: { visibility: Visibility }): ReactNode {
  const { t } = useTranslation();
  return <Chip {...VISIBILITY_LOOKS[visibility]} label={t(`team.visibility.${visibility}.name`)} />;
}
