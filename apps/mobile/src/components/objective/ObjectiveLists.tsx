import type { ObjectiveFilter, ObjectiveSummary } from "@quarterbeat/contract/objective";
import type { Quarter } from "@quarterbeat/domain/time/quarter";
import { formatQuarter } from "@quarterbeat/i18n/format";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Target from "lucide-react-native/icons/target";
import Upload from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PagedRead } from "../../api/useRead";
import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { Loaded } from "../common/Loaded";
import { OnlineButton } from "../common/OnlineButton";
import { ShowMore } from "../common/ShowMore";
import { Text } from "../common/Text";
import { ExportButton } from "../export/ExportButton";
import type { FilterName } from "../goal/GoalFilters";
import { Branch } from "./Branch";
import { CopyFromPreviousButton, CopyToNextButton } from "./CopyButtons";
import type { CopyFilter } from "./CopySheet";
import { ObjectiveRow } from "./ObjectiveRow";
import { ObjectiveTable, ObjectiveTableRow } from "./ObjectiveTable";
import { useObjectives } from "./useObjectives";

/** A company objective starts expanded unless it has more siblings or children than this. */
const AUTO_EXPAND_LIMIT = 8;

type RowsProps = { objectives: ObjectiveSummary[] };

function TreeRows({ objectives }: RowsProps): ReactNode {
  const { isWide } = useLayout();
  const branches = objectives.map((objective) => (
    <Branch
      key={objective.id}
      objective={objective}
      row={isWide ? ObjectiveTableRow : ObjectiveRow}
      defaultExpanded={
        objective.level === "company" &&
        Math.max(objectives.length, objective.childCount) <= AUTO_EXPAND_LIMIT
      }
    />
  ));
  if (isWide) return <ObjectiveTable isTree>{branches}</ObjectiveTable>;
  return branches.map((branch) => (
    <Card rows key={branch.key}>
      {branch}
    </Card>
  ));
}

function FlatRows({ objectives }: RowsProps): ReactNode {
  const { isWide } = useLayout();
  const Row = isWide ? ObjectiveTableRow : ObjectiveRow;
  const rows = objectives.map((objective) => <Row key={objective.id} objective={objective} />);
  return isWide ? <ObjectiveTable>{rows}</ObjectiveTable> : <Card rows>{rows}</Card>;
}

type PagedProps = { read: PagedRead<ObjectiveSummary>; isTree?: boolean; empty?: ReactNode };

function PagedObjectives({ read, isTree, empty }: PagedProps): ReactNode {
  const Rows = isTree ? TreeRows : FlatRows;
  return (
    <>
      <Loaded read={read}>
        {(objectives) => (objectives.length > 0 ? <Rows objectives={objectives} /> : empty)}
      </Loaded>
      <ShowMore read={read} />
    </>
  );
}

function ListActions({ filter, canCopy }: { filter: CopyFilter; canCopy: boolean }): ReactNode {
  return (
    <View className="flex-row flex-wrap">
      {canCopy && <CopyToNextButton filter={filter} />}
      <ExportButton kind="okrs" filter={{ quarter: filter.quarter, teamId: filter.teamId }} />
    </View>
  );
}

type Props = { quarter: Quarter; onCreate(): void };

export function ObjectiveTree({ quarter, onCreate }: Props): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const roots = useObjectives({ quarter, level: "company" });
  const unaligned = useObjectives({ quarter, only: "unaligned" });
  const hasUnaligned = Boolean(unaligned.data?.length);
  const emptyActions = (
    <View className="gap-2">
      {can.administer && <OnlineButton label={t("objective.empty.first")} onPress={onCreate} />}
      <CopyFromPreviousButton filter={{ quarter }} />
      {can.administer && (
        <Button
          variant="plain"
          icon={Upload}
          label={t("import.fromSpreadsheet")}
          to={["Import", { kind: "okrs" }]}
        />
      )}
    </View>
  );
  const empty = (
    <EmptyState
      icon={Target}
      title={t("objective.empty.title", { quarter: formatQuarter(quarter) })}
      body={t(can.administer ? "objective.empty.admin" : "objective.empty.other")}
      action={can.write && emptyActions}
    />
  );
  return (
    <>
      <PagedObjectives isTree read={roots} />
      {hasUnaligned && (
        <View role="group" aria-label={t("objective.noParent")} className="gap-3 pt-2">
          <Text variant="heading" role="heading" aria-level={2}>
            {t("objective.noParent")}
          </Text>
          <PagedObjectives isTree read={unaligned} />
        </View>
      )}
      {(hasUnaligned || Boolean(roots.data?.length)) && (
        <ListActions filter={{ quarter }} canCopy={can.write} />
      )}
      {roots.data?.length === 0 && empty}
    </>
  );
}

type FilteredProps = Props & { name: Exclude<FilterName, "all">; query: ObjectiveFilter };

export function FilteredObjectives({ quarter, name, query, onCreate }: FilteredProps): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const filter = { ...query, quarter };
  const read = useObjectives(filter);
  const title = t(`objective.empty.${name}`, { quarter: formatQuarter(quarter) });
  const emptyActions = (
    <View className="gap-2">
      <OnlineButton label={t("objective.create")} onPress={onCreate} />
      <CopyFromPreviousButton filter={filter} />
    </View>
  );
  const empty =
    name === "attention" ? (
      <EmptyState icon={CircleCheck} title={title} body={t("objective.empty.attentionBody")} />
    ) : (
      <EmptyState icon={Target} title={title} action={can.write && emptyActions} />
    );
  return (
    <>
      <PagedObjectives read={read} empty={empty} />
      {read.data?.length ? (
        <ListActions filter={filter} canCopy={read.data.some((objective) => objective.can.manage)} />
      ) : null}
    </>
  );
}
