import type { Quarter } from "@quarterbeat/domain/time/quarter";
import { formatQuarter } from "@quarterbeat/i18n/format";
import Target from "lucide-react-native/icons/target";
import Upload from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMember } from "../../session/useSession";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { OnlineButton } from "../common/OnlineButton";
import { Text } from "../common/Text";
import { CopyFromPreviousButton } from "./CopyButtons";
import { ListActions } from "./ListActions";
import { PagedObjectives } from "./PagedObjectives";
import { useObjectives } from "./useObjectives";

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
