import { userIdSchema } from "@quarterbeat/domain/ids";
import { formatAgo } from "@quarterbeat/i18n/format";
import Building from "lucide-react-native/icons/building";
import Users from "lucide-react-native/icons/users";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { cn } from "../../theme/cn";
import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { type Owner, ownerLabel } from "../goal/owners";
import { PaceBar } from "../goal/PaceBar";
import { PaceChip, StaleChip } from "../goal/PaceChip";
import { formatChildCount, type ObjectiveRowProps, ParentCaption } from "./ObjectiveRow";

const COLUMNS = {
  title: "flex-1",
  owner: "w-28 xl:w-40",
  status: "w-[116px]",
  progress: "w-28 xl:w-60 xl:pr-4",
  updated: "w-20 xl:w-24",
};
const NAMES = ["title", "owner", "status", "progress", "updated"] as const;

/** With `isTree`, the header is indented past the rows' expand buttons. */
export function ObjectiveTable({ isTree, children }: PropsWithChildren<{ isTree?: boolean }>): ReactNode {
  const { t } = useTranslation();
  return (
    <Card rows>
      <View aria-hidden className={cn("flex-row gap-4 py-3", isTree && "pl-8")}>
        {NAMES.map((name) => (
          <Text key={name} variant="label" className={COLUMNS[name]}>
            {t(`objective.columns.${name}`)}
          </Text>
        ))}
      </View>
      {children}
    </Card>
  );
}

function OwnerMark({ level, ownerId, ownerName }: Owner): ReactNode {
  if (level === "person")
    return <Avatar person={{ id: userIdSchema.parse(ownerId), name: ownerName }} size={24} />;
  return (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-wash">
      <Icon icon={level === "team" ? Users : Building} size={13} />
    </View>
  );
}

export function ObjectiveTableRow(props: ObjectiveRowProps): ReactNode {
  const { user } = useMember();
  const { objective, branch } = props;
  const { id, title, level, ownerName, stale, lastCheckInAt } = objective;
  const updated = (
    <Text variant="note">{lastCheckInAt ? formatAgo(lastCheckInAt, now(), user.timezone) : "–"}</Text>
  );
  return (
    <View className="flex-row items-center border-line border-t">
      {branch?.toggle}
      <Touchable
        to={["Objective", { id }]}
        className="-mx-2 min-h-14 flex-1 flex-row items-center gap-4 rounded-lg px-2 py-2 hover:bg-wash"
      >
        <View className={COLUMNS.title}>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant={level === "company" ? "heading" : "strong"} className="min-w-0 shrink">
              {title}
            </Text>
            <Text variant="note">{formatChildCount(props)}</Text>
          </View>
          <ParentCaption {...props} />
        </View>
        <View className={cn(COLUMNS.owner, "flex-row items-center gap-2")}>
          <OwnerMark {...objective} />
          <Text numberOfLines={1} className="flex-1 text-sm">
            {ownerLabel(level, ownerName)}
          </Text>
        </View>
        <View className={cn(COLUMNS.status, "items-start")}>
          <PaceChip {...objective} />
        </View>
        <View className={COLUMNS.progress}>
          <PaceBar {...objective} label={title} />
        </View>
        <View className={cn(COLUMNS.updated, "items-start")}>{stale ? <StaleChip /> : updated}</View>
      </Touchable>
    </View>
  );
}
