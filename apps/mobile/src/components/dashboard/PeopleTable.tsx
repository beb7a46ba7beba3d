import { PEOPLE_COLUMNS, type PeopleColumn } from "@quarterbeat/contract/dashboard";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { ExportButton } from "../export/ExportButton";
import { DistributionKey } from "./Distribution";
import { type PeopleHeadProps, PersonCell, type PersonProps } from "./PersonCell";

const WIDTHS: Record<PeopleColumn, string> = {
  name: "min-w-44 flex-[4]",
  report: "w-[13%] min-w-24",
  overdue: "w-[9%] min-w-20",
  completion: "flex-[3]",
  happiness: "w-[12%] min-w-[104px]",
  problems: "w-[9%] min-w-20",
  items: "flex-[3]",
};

export function PeopleTableHead({ filter, order, onSort }: PeopleHeadProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="min-h-12 flex-row items-center gap-2">
        <Text className="flex-1" variant="heading" role="heading" aria-level={2}>
          {t("dashboard.people.title")}
        </Text>
        <DistributionKey />
        <ExportButton kind="dashboard" filter={filter} className="-mr-3" />
      </View>
      <View className="-mx-2 -mt-2 flex-row">
        {PEOPLE_COLUMNS.map((name) => {
          const column = t(`dashboard.people.columns.${name}`);
          const isSorted = name === order.sort;
          return (
            <Touchable
              key={name}
              aria-label={t(`dashboard.people.${isSorted ? order.order : "sortByColumn"}`, { column })}
              onPress={() => onSort(name)}
              className={cn(
                "min-h-11 flex-row items-center gap-1 rounded-lg px-2 hover:bg-wash",
                WIDTHS[name],
              )}
            >
              <Text variant="label" className={cn(isSorted && "text-ink")}>
                {column}
              </Text>
              {isSorted && <Icon icon={order.order === "asc" ? ArrowUp : ArrowDown} size={12} colour="ink" />}
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

export function PersonTableRow(person: PersonProps): ReactNode {
  return (
    <View className="border-line border-t">
      <View className="-mx-2 flex-row py-1">
        {PEOPLE_COLUMNS.map((column) => (
          <PersonCell key={column} {...person} column={column} className={WIDTHS[column]} />
        ))}
      </View>
    </View>
  );
}
