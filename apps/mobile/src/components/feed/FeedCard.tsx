import { type CalendarDate, daysBetween } from "@quarterbeat/domain/time/calendar";
import { t } from "@quarterbeat/i18n";
import { formatDate } from "@quarterbeat/i18n/format";
import { useRecyclingState } from "@shopify/flash-list";
import { sortBy } from "es-toolkit/array";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { FeedRow } from "./FeedRow";
import { DEEDS, deedOf, type FeedGroup } from "./feedGroups";

const SHOWN_AT_FIRST = 6;

function nameDay(day: CalendarDate, today: CalendarDate): string {
  return [t("common.today"), t("feed.yesterday")][daysBetween(day, today)] ?? formatDate(day);
}

/** finished 2 · planned 3 · liked 1 */
function sumUp({ entries }: FeedGroup): string {
  return DEEDS.map((deed) => ({ deed, count: entries.filter((entry) => deedOf(entry) === deed).length }))
    .filter(({ count }) => count > 0)
    .map(({ deed, count }) => t(`feed.deeds.${deed}`, { count }))
    .join(" · ");
}

/** What one person did on one day. */
export function FeedCard({ group, today }: { group: FeedGroup; today: CalendarDate }): ReactNode {
  const { person } = group;
  const [isUnfolded, setIsUnfolded] = useRecyclingState(false, [group.key]);
  const entries = sortBy(group.entries, [(entry) => DEEDS.indexOf(deedOf(entry))]);
  const isFolded = !isUnfolded && entries.length > SHOWN_AT_FIRST + 1;
  const day = nameDay(group.day, today);

  return (
    <>
      {group.opensDay && (
        <Text variant="heading" role="heading" aria-level={2} className="px-1 py-2">
          {day}
        </Text>
      )}
      <View role="group" aria-label={t("feed.groupName", { name: person.name, day })}>
        <Card rows>
          <Touchable
            to={["Person", { userId: person.id }]}
            className="flex-row items-center gap-3 rounded-xl py-3 hover:opacity-75"
          >
            <Avatar person={person} size={40} />
            <View className="flex-1">
              <Text variant="heading">{person.name}</Text>
              <Text variant="note">{sumUp(group)}</Text>
            </View>
          </Touchable>
          {entries.slice(0, isFolded ? SHOWN_AT_FIRST : undefined).map((entry) => (
            <FeedRow key={entry.id} entry={entry} today={today} />
          ))}
          {isFolded && (
            <Button
              variant="plain"
              label={t("common.showAll", { count: entries.length })}
              onPress={() => setIsUnfolded(true)}
              className="mb-2"
            />
          )}
        </Card>
      </View>
    </>
  );
}
