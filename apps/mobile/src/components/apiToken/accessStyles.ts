import type { ApiToken } from "@quarterbeat/contract/apiToken";
import type { LucideIcon } from "lucide-react-native";
import Eye from "lucide-react-native/icons/eye";
import Pencil from "lucide-react-native/icons/pencil";

import type { Tone } from "../../theme/theme";

export const ACCESS_STYLES: Record<ApiToken["access"], { icon: LucideIcon; tone: Tone }> = {
  read: { icon: Eye, tone: "neutral" },
  full: { icon: Pencil, tone: "accent" },
};
