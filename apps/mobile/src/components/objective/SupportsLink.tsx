import type { ObjectiveLink } from "@quarterbeat/contract/objective";
import CornerLeftUp from "lucide-react-native/icons/corner-left-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

/** The way up from an objective or a project to the objective that it helps to meet. */
export function SupportsLink({ objective: { id, title } }: { objective: ObjectiveLink }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      to={["Objective", { id }]}
      aria-label={t("objective.supports", { title })}
      className="-my-2 min-h-11 max-w-full flex-row items-center gap-1.5 rounded-lg px-1 hover:opacity-75"
    >
      <Icon icon={CornerLeftUp} size={14} colour="accent" />
      <Text tone="accent" numberOfLines={1} className="shrink font-strong text-sm">
        {title}
      </Text>
    </Touchable>
  );
}
