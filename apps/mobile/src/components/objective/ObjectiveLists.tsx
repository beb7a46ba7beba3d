import type { ObjectiveFilter, ObjectiveSummary } from "@quarterbeat/contract/objective";
import type { Quarter } from "@quarterbeat/domain/time/quarter";
import { formatQuarter } from "@quarterbeat/i18n/format";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Target from "lucide-react-native/icons/target";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PagedRead } from "../../api/useRead";
import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { Loaded } from "../common/Loaded";
import { ShowMore } from "../common/ShowMore";
import { Text } from "../common/Text";
import { OnlineButton } from "../goal/GoalActions";
import type { FilterName } from "../goal/GoalFilters";
import { Branch } from "./Branch";
import { CopyButton } from "./CopyButton";
import { ObjectiveRow } from "./ObjectiveRow";
import { ObjectiveTableHead, ObjectiveTableRow } from "./ObjectiveTable";
import { useObjectives } from "./useObjectives";

/** A small tree opens at its second level. A large one would bury the objectives after the first. */
const MOST_OPENED = 8;

type BranchesProps = { read: PagedRead<ObjectiveSummary>; opened?: boolean; empty?: ReactNode };

/** One table where there is room, and otherwise a card for each. */
function Branches({ read, opened, empty }: BranchesProps): ReactNode {
  const { isWide } = useLayout();

  function draw(objectives: ObjectiveSummary[]): ReactNode {
    const branches = objectives.map((objective) => (
      <Branch
        key={objective.id}
        objective={objective}
        row={isWide ? ObjectiveTableRow : ObjectiveRow}
        startsOpen={opened && Math.max(objectives.length, objective.childCount) <= MOST_OPENED}
      />
    ));
    if (!isWide)
      return branches.map((branch) => (
        <Card rows key={branch.key}>
          {branch}
        </Card>
      ));
    return (
      <Card rows>
        <ObjectiveTableHead />
        {branches}
      </Card>
    );
  }

  return (
    <>
      <Loaded read={read}>{(objectives) => (objectives.length > 0 ? draw(objectives) : empty)}</Loaded>
      <ShowMore read={read} />
    </>
  );
}

type Props = { quarter: Quarter; onCreate(): void };

export function ObjectiveTree({ quarter, onCreate }: Props): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  const tops = useObjectives({ quarter, level: "company" });
  const unaligned = useObjectives({ quarter, only: "unaligned" });
  const hasUnaligned = Boolean(unaligned.data?.length);
  const empty = (
    <EmptyState
      icon={Target}
      title={t("objective.empty.title", { quarter: formatQuarter(quarter) })}
      body={t(can.administer ? "objective.empty.admin" : "objective.empty.other")}
      action={can.administer && <OnlineButton label={t("objective.empty.first")} onPress={onCreate} />}
    />
  );
  return (
    <>
      <Branches read={tops} opened empty={empty} />
      {hasUnaligned && (
        <View role="group" aria-label={t("objective.noParent")} className="gap-3 pt-2">
          <Text variant="heading" role="heading" aria-level={2}>
            {t("objective.noParent")}
          </Text>
          <Branches read={unaligned} />
        </View>
      )}
      {can.write && (hasUnaligned || Boolean(tops.data?.length)) && <CopyButton filter={{ quarter }} />}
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
  const empty =
    name === "attention" ? (
      <EmptyState icon={CircleCheck} title={title} body={t("objective.empty.attentionBody")} />
    ) : (
      <EmptyState
        icon={Target}
        title={title}
        action={can.write && <OnlineButton label={t("objective.create")} onPress={onCreate} />}
      />
    );
  return (
    <>
      <Branches read={read} empty={empty} />
      {read.data?.some((objective) => objective.can.manage) && <CopyButton filter={filter} />}
    </>
  );
}
