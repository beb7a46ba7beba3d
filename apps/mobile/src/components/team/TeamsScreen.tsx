import type { TeamRoute } from "@quarterbeat/backend/feature/team/teamRoute";
import { PEOPLE_TOPIC } from "@quarterbeat/contract/member";
import type { TeamId } from "@quarterbeat/domain/ids";
import { type OutlineEntry, outlineOf } from "@quarterbeat/domain/organisation/outline";
import type { TeamTree } from "@quarterbeat/domain/organisation/teamTree";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePagedRead } from "../../api/useRead";
import { EmptyState } from "../common/EmptyState";
import { FilterChoices } from "../common/FilterChoices";
import { NewButton } from "../common/OnlineButton";
import { PagedScreen } from "../common/PagedScreen";
import { SearchField } from "../common/TextField";
import { TeamFormSheet } from "./TeamFormSheet";
import { TeamRow } from "./TeamRow";
import { TeamSheet } from "./TeamSheet";
import { useTeams } from "./useTeams";

/** A tree while it is whole, and a flat list once teams are picked out of it. */
function entriesOf(tree: TeamTree, search: string, isArchive: boolean): OutlineEntry[] {
  const words = search.trim().toLowerCase();
  return outlineOf(tree)
    .filter(({ team }) => Boolean(team.archivedAt) === isArchive && team.name.toLowerCase().includes(words))
    .map((entry) => (words || isArchive ? { ...entry, depth: 0 } : entry));
}

export function TeamsScreen(): ReactNode {
  const { t } = useTranslation();
  const teams = useTeams();
  const counts = usePagedRead({
    key: ["headcounts"],
    topics: [PEOPLE_TOPIC],
    fetch: (api) => api<TeamRoute>().headcounts.$get(),
  });
  const [search, setSearch] = useState("");
  const [wantsArchive, setWantsArchive] = useState(false);
  const [open, setOpen] = useState<TeamId | "new">();
  const close = (): void => setOpen(undefined);

  const tree = teams.data;
  const headcounts = new Map(counts.data?.map((headcount) => [headcount.teamId, headcount]));
  const hasArchive = tree?.all.some((team) => team.archivedAt) ?? false;
  const team = tree?.all.find(({ id }) => id === open);
  const read = {
    ...counts,
    data: tree && counts.data && entriesOf(tree, search, hasArchive && wantsArchive),
    error: teams.error ?? counts.error,
    reload: () => Promise.all([teams.reload(), counts.reload()]),
  };

  return (
    <PagedScreen
      narrow
      rows
      title={t("settings.Teams.title")}
      actions={<NewButton label={t("team.new")} onPress={() => setOpen("new")} />}
      read={read}
      keyOf={(entry) => entry.team.id}
      render={(entry) => (
        <TeamRow
          {...entry}
          headcount={headcounts.get(entry.team.id)}
          onPress={() => setOpen(entry.team.id)}
        />
      )}
      empty={<EmptyState icon={SearchX} title={t("team.noMatches")} />}
    >
      <SearchField label={t("team.search")} value={search} onChangeText={setSearch} />
      {hasArchive && (
        <FilterChoices
          label={t("team.filter")}
          options={[
            { value: false, label: t("team.active") },
            { value: true, label: t("team.archived") },
          ]}
          value={wantsArchive}
          onChange={setWantsArchive}
        />
      )}
      {tree && open === "new" && <TeamFormSheet tree={tree} onClose={close} />}
      {tree && team && (
        <TeamSheet
          tree={tree}
          team={team}
          reporting={headcounts.get(team.id)?.reporting ?? 0}
          onClose={close}
        />
      )}
    </PagedScreen>
  );
}
