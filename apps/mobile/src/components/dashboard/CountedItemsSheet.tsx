import type { DashboardRoute } from "@quarterbeat/backend/feature/dashboard/dashboardRoute";
import type { CountedItemsFilter } from "@quarterbeat/contract/dashboard";
import { TALLIES_TOPIC } from "@quarterbeat/contract/health";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePagedRead } from "../../api/useRead";
import { useMember } from "../../session/useSession";
import { Avatar } from "../common/Avatar";
import { Loaded } from "../common/Loaded";
import { Sheet } from "../common/Sheet";
import { ShowMore } from "../common/ShowMore";
import { Text } from "../common/Text";
import { ItemRow } from "../item/ItemRow";

/** One person's number, or without a person that of everyone on the dashboard. */
export type ItemsBehind = Pick<CountedItemsFilter, "measure" | "userId">;

export function CountedItemsSheet({
  filter,
  onClose,
}: {
  filter: CountedItemsFilter;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const read = usePagedRead({
    key: ["dashboard-items", filter],
    topics: [TALLIES_TOPIC],
    fetch: (api, cursor) => api<DashboardRoute>().dashboard.items.$get({ query: { ...filter, cursor } }),
  });

  return (
    <Sheet title={t(`dashboard.items.${filter.measure}`)} onClose={onClose}>
      {!filter.userId && !can.administer && <Text variant="note">{t("dashboard.items.yours")}</Text>}
      <Loaded read={read} skeletonCards={1}>
        {(entries) => (
          <View>
            {entries.length === 0 && <Text tone="neutral">{t("dashboard.items.none")}</Text>}
            {entries.map(({ item, today }, index) => (
              <Fragment key={item.id}>
                {item.userId !== entries[index - 1]?.item.userId && (
                  <View className="flex-row items-center gap-2.5 py-2">
                    <Avatar person={item.author} size={24} />
                    <Text variant="strong" className="flex-1">
                      {item.author.name}
                    </Text>
                  </View>
                )}
                <ItemRow item={item} week={filter.week} today={today} />
              </Fragment>
            ))}
            <ShowMore read={read} />
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
