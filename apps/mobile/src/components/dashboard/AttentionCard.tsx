import type { Concern } from "@quarterbeat/contract/dashboard";
import type { Page } from "@quarterbeat/contract/page";
import type { WeekStart } from "@quarterbeat/domain/time/week";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Read } from "../../api/useRead";
import { cn } from "../../theme/cn";
import { TONES } from "../../theme/theme";
import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Loaded } from "../common/Loaded";
import { Notice } from "../common/Notice";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { CONCERN_MARKS, describeConcern } from "./describeConcern";

function ConcernGrid({ concerns, week }: { concerns: Concern[]; week: WeekStart }): ReactNode {
  const { isWide } = useLayout();
  // Five or six tiles fill two rows of three better than two rows of four.
  const desktopWidth = concerns.length === 5 || concerns.length === 6 ? "xl:w-1/3" : "xl:w-1/4";
  return (
    <View className="-m-1 flex-row flex-wrap">
      {concerns.map((concern) => {
        const { id, title, note, to } = describeConcern(concern, week);
        const { icon, tone } = CONCERN_MARKS[concern.reason];
        return (
          <View key={concern.reason + id} className={cn("w-full grow p-1 md:w-1/2", desktopWidth)}>
            <Touchable
              to={to}
              className={cn(
                "grow flex-row items-center gap-2.5 rounded-xl p-3 hover:opacity-80",
                TONES[tone].tint,
              )}
            >
              <Icon icon={icon} size={20} colour={TONES[tone].colour} />
              <View className="flex-1">
                <Text variant="strong" numberOfLines={isWide ? 1 : 2}>
                  {title}
                </Text>
                <Text variant="note" numberOfLines={2}>
                  {note}
                </Text>
              </View>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

export function AttentionCard({ read, week }: { read: Read<Page<Concern>>; week: WeekStart }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded read={read} skeletonCards={1}>
      {({ data }) => (
        <Card title={t("dashboard.attention.title")}>
          {data.length === 0 ? (
            <Notice tone="good" icon={CircleCheck} text={t("dashboard.attention.nothing")} />
          ) : (
            <ConcernGrid concerns={data} week={week} />
          )}
        </Card>
      )}
    </Loaded>
  );
}
