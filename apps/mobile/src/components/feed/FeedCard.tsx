import { type CalendarDate, daysBetween } from "@quarterbeat/domain/time/calendar";
import { t } from "@quarterbeat/i18n";
import { formatDate } from "@quarterbeat/i18n/format";
import { sortBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { ExpandRow } from "../common/ExpandRow";
import { SectionHeading } from "../common/SectionHeading";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { useCollapsedList } from "../common/useCollapsedList";
import { FeedRow } from "./FeedRow";
import { DEEDS, deedOf, type FeedGroup } from "./feedGroups";

const COLLAPSED_COUNT = 6;

function formatDayHeading(day: CalendarDate, today: CalendarDate): string {
  return [t("common.today"), t("feed.yesterday")][daysBetween(day, today)] ?? formatDate(day);
}

/** finished 2 · planned 3 · liked 1 */
function summarizeGroup({ entries }: FeedGroup): string {
  return DEEDS.map((deed) => ({ deed, count: entries.filter((entry) => deedOf(entry) === deed).length }))
    .filter(({ count }) => count > 0)
    .map(({ deed, count }) => t(`feed.deeds.${deed}`, { count }))
    .join(" · ");
}

/** What one person did on one day. */
export function FeedCard({ group, today }: { group: FeedGroup; today: CalendarDate }): ReactNode {
  const { person } = group;
  const entries = sortBy(group.entries, [(entry) => DEEDS.indexOf(deedOf(entry))]);
  const { visibleEntries, isCollapsed, expand } = useCollapsedList(entries, COLLAPSED_COUNT);
  const day = formatDayHeading(group.day, today);

  return (
    <>
      {group.opensDay && <SectionHeading title={day} className="pb-3" />}
      <View role="group" aria-label={t("feed.groupName", { name: person.name, day })}>
        <Card rows>
          <Touchable
            to={["Person", { userId: person.id }]}
            className="flex-row items-center gap-3 rounded-xl py-3 hover:opacity-75"
          >
            <Avatar person={person} size={40} />
            <View className="flex-1">
              <Text variant="heading">{person.name}</Text>
              <Text variant="note">{summarizeGroup(group)}</Text>
            </View>
          </Touchable>
          {visibleEntries.map((entry) => (
            <FeedRow key={entry.id} entry={entry} today={today} />
          ))}
          {isCollapsed && (
            <ExpandRow label={t("common.showAll", { count: entries.length })} onPress={expand} />
          )}
        </Card>
      </View>
    </>
  );
}
