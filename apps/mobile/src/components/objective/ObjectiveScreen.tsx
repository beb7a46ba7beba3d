import type { Objective } from "@quarterbeat/contract/objective";
import { formatQuarter } from "@quarterbeat/i18n/format";
import Building from "lucide-react-native/icons/building";
import User from "lucide-react-native/icons/user";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useParams } from "../../navigation/go";
import { useMember } from "../../session/useSession";
import { Chip } from "../common/Chip";
import { Columns } from "../common/Columns";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { ownerLabel } from "../goal/owners";
import { PaceChip } from "../goal/PaceChip";
import { CheckInsCard } from "./CheckInsCard";
import { ChildrenCard } from "./ChildrenCard";
import { ClosePrompt, ClosingCard } from "./Closing";
import { HistoryCard } from "./HistoryCard";
import { KeyResultsCard } from "./KeyResultsCard";
import { ObjectiveMenu } from "./ObjectiveMenu";
import { formatQuarterDays } from "./quarters";
import { SupportsLink } from "./SupportsLink";
import { useObjective } from "./useObjectives";
import { WorkCards } from "./WorkCards";

const LEVEL_ICONS = { company: Building, team: Users, person: User };

/** The main column holds what the progress comes from: the key results or, with none, the children. */
function ObjectiveCards({ objective }: { objective: Objective }): ReactNode {
  const { id, keyResults, childCount, pace } = objective;
  const isMeasuredByChildren = keyResults.length === 0 && childCount > 0;
  const keyResultsCard = <KeyResultsCard objective={objective} />;
  const childrenCard = <ChildrenCard objective={objective} />;
  const side = isMeasuredByChildren ? (
    keyResultsCard
  ) : (
    <>
      {childrenCard}
      <CheckInsCard id={id} />
    </>
  );
  return (
    <Columns side={side}>
      <ClosePrompt objective={objective} />
      <ClosingCard objective={objective} />
      {pace && <HistoryCard objective={objective} />}
      {isMeasuredByChildren ? childrenCard : keyResultsCard}
      <WorkCards id={id} />
    </Columns>
  );
}

function ObjectiveDetail({ objective }: { objective: Objective }): ReactNode {
  const { t } = useTranslation();
  const { quarterStartMonth } = useMember();
  const { level, ownerName, quarter, parent } = objective;
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Chip icon={LEVEL_ICONS[level]} label={ownerLabel(level, ownerName)} />
        <Chip label={`${formatQuarter(quarter)} · ${formatQuarterDays(quarter, quarterStartMonth)}`} />
        <PaceChip {...objective} />
        {parent ? (
          <SupportsLink objective={parent} />
        ) : (
          level !== "company" && <Chip label={t("objective.noParent")} />
        )}
      </View>
      <ObjectiveCards objective={objective} />
    </>
  );
}

export function ObjectiveScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id }] = useParams<"Objective">();
  const read = useObjective(id);
  return (
    <Screen
      title={read.data?.title ?? t("objective.title")}
      actions={read.data && <ObjectiveMenu objective={read.data} />}
    >
      <Loaded read={read}>{(objective) => <ObjectiveDetail objective={objective} />}</Loaded>
    </Screen>
  );
}
