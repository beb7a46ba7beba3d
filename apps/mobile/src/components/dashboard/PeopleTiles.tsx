import { PEOPLE_COLUMNS } from "@quarterbeat/contract/dashboard";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { PickerSheet } from "../common/PickerSheet";
import { Text } from "../common/Text";
import { ExportButton } from "../export/ExportButton";
import { DistributionKey } from "./Distribution";
import { type PeopleHeadProps, PersonCell, type PersonProps } from "./PersonCell";

export function PeopleTilesHead({ filter, order: { sort, order }, onSort }: PeopleHeadProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const column = t(`dashboard.people.columns.${sort}`);
  return (
    <View className="gap-1 pb-3">
      <View className="flex-row flex-wrap items-center">
        <Text className="grow" variant="heading" role="heading" aria-level={2}>
          {t("dashboard.people.title")}
        </Text>
        <ExportButton kind="dashboard" filter={filter} />
        <Button
          variant="plain"
          label={column}
          aria-label={t(`dashboard.people.${order}`, { column })}
          trailingIcon={order === "asc" ? ArrowUp : ArrowDown}
          onPress={() => setIsChoosing(true)}
        />
      </View>
      <DistributionKey />
      {isChoosing && (
        <PickerSheet
          title={t("dashboard.people.sortBy")}
          options={PEOPLE_COLUMNS.map((value) => ({ value, label: t(`dashboard.people.columns.${value}`) }))}
          value={sort}
          onPick={onSort}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

export function PersonTile(person: PersonProps): ReactNode {
  return (
    <Card rows className="px-2 py-2">
      <View className="flex-row pb-1">
        <PersonCell {...person} column="name" className="flex-1" />
        <PersonCell {...person} column="report" />
      </View>
      <View className="flex-row flex-wrap gap-y-1">
        <PersonCell {...person} labelled column="overdue" className="w-1/4" />
        <PersonCell {...person} labelled column="problems" className="w-1/4" />
        <PersonCell {...person} labelled column="happiness" className="w-1/2" />
        <PersonCell {...person} labelled column="completion" className="w-1/2" />
        <PersonCell {...person} labelled column="items" className="w-1/2" />
      </View>
    </Card>
  );
}
