import type { ObjectiveFilter } from "@quarterbeat/contract/objective";
import type { Quarter } from "@quarterbeat/domain/time/quarter";
import { formatQuarter } from "@quarterbeat/i18n/format";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Target from "lucide-react-native/icons/target";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMember } from "../../session/useSession";
import { EmptyState } from "../common/EmptyState";
import { OnlineButton } from "../common/OnlineButton";
import type { FilterName } from "../goal/GoalFilters";
import { CopyFromPreviousButton } from "./CopyButtons";
import { ListActions } from "./ListActions";
import { PagedObjectives } from "./PagedObjectives";
import { useObjectives } from "./useObjectives";

type Props = { quarter: Quarter; name: Exclude<FilterName, "all">; query: ObjectiveFilter; onCreate(): void };

export function FilteredObjectives({ quarter, name, query, onCreate }: Props): ReactNode {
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
