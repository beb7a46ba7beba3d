import type { FeedRoute } from "@quarterbeat/backend/feature/feed/feedRoute";
import { FEED_TOPIC } from "@quarterbeat/contract/feed";
import { uniq } from "es-toolkit/array";
import Activity from "lucide-react-native/icons/activity";
import Search from "lucide-react-native/icons/search";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePagedRead } from "../../api/useRead";
import { useParams } from "../../navigation/go";
import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { PagedScreen } from "../common/PagedScreen";
import { CommentSheetProvider } from "../feedback/CommentSheetProvider";
import { TeamFilter } from "../team/TeamFilter";
import { FeedCard } from "./FeedCard";
import { groupByPersonAndDay } from "./feedGroups";
import { TagFilter } from "./TagFilter";

const MAX_RECENT_TAGS = 20;

function EmptyFeed({ onClearFilter }: { onClearFilter?(): void }): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  return onClearFilter ? (
    <EmptyState
      icon={Activity}
      title={t("feed.noMatches.title")}
      action={<Button variant="secondary" label={t("feed.noMatches.action")} onPress={onClearFilter} />}
    />
  ) : (
    <EmptyState
      icon={Activity}
      title={t("feed.empty.title")}
      body={t("feed.empty.body")}
      action={can.write && <Button label={t("feed.empty.action")} to={["MyWeek"]} />}
    />
  );
}

export function FeedScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { timezone } = useMember().user;
  const { today } = useToday();
  const [{ teamId, tag }, setParams] = useParams<"Feed">();
  const read = usePagedRead({
    key: ["feed", teamId, tag],
    topics: [FEED_TOPIC],
    keepOffline: !tag,
    fetch: (api, cursor) => api<FeedRoute>().feed.$get({ query: { teamId, tag, cursor } }),
  });
  const entries = read.data;
  const groups = useMemo(() => entries && groupByPersonAndDay(entries, timezone), [entries, timezone]);
  const items = entries?.flatMap((entry) => ("item" in entry ? entry.item : [])) ?? [];
  const recentTags = uniq(items.flatMap((item) => item.tags)).slice(0, MAX_RECENT_TAGS);
  const clearFilter = (): void => setParams({ teamId: undefined, tag: undefined });

  const filters = (
    <View className="flex-row gap-2">
      <TeamFilter
        value={teamId}
        onChange={(chosen) => setParams({ teamId: chosen })}
        noTeamLabel={t("feed.allTeams")}
      />
      <TagFilter value={tag} onChange={(chosen) => setParams({ tag: chosen })} recent={recentTags} />
    </View>
  );
  return (
    <CommentSheetProvider items={items}>
      <PagedScreen
        narrow
        title={t("navigation.Feed")}
        filters={filters}
        actions={
          isPhone && (
            <Button variant="secondary" icon={Search} label={t("navigation.Search")} to={["Search"]} />
          )
        }
        read={{ ...read, data: groups }}
        keyOf={(group) => group.key}
        render={(group) => <FeedCard group={group} today={today} />}
        empty={<EmptyFeed onClearFilter={teamId || tag ? clearFilter : undefined} />}
      />
    </CommentSheetProvider>
  );
}
