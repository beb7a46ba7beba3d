import type { ObjectiveFilter, ObjectiveSummary } from "@quarterbeat/contract/objective";
import type { ObjectiveId } from "@quarterbeat/domain/ids";
import { addQuarters, type Quarter } from "@quarterbeat/domain/time/quarter";
import { formatPercent, formatQuarter } from "@quarterbeat/i18n/format";
import Copy from "lucide-react-native/icons/copy";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMember } from "../../session/useSession";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { Loaded } from "../common/Loaded";
import { Row } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { ShowMore } from "../common/ShowMore";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { OnlineButton } from "../goal/GoalActions";
import { ownerLabel } from "../goal/owners";
import { useCopyObjectives } from "./useCopyObjectives";
import { useObjectives } from "./useObjectives";

type Props = { filter: ObjectiveFilter & { quarter: Quarter } };

function CopySheet({ filter, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { role, user } = useMember();
  const read = useObjectives({ ...filter, ...(role === "member" && { userId: user.id }) });
  const copy = useCopyObjectives(filter.quarter);
  const [chosen, setChosen] = useState<ObjectiveId[]>([]);
  const offered = read.data?.filter(({ can }) => can.manage) ?? [];

  function checkbox({ id, title, level, ownerName, progress }: ObjectiveSummary): ReactNode {
    const isChosen = chosen.includes(id);
    const toggle = (): void => setChosen(isChosen ? chosen.filter((other) => other !== id) : [...chosen, id]);
    return (
      <Touchable key={id} role="checkbox" aria-checked={isChosen} onPress={toggle}>
        <Row
          leading={
            <Icon icon={isChosen ? SquareCheck : Square} size={22} colour={isChosen ? "accent" : "outline"} />
          }
          title={title}
          note={`${ownerLabel(level, ownerName)} · ${formatPercent(progress)}`}
        />
      </Touchable>
    );
  }

  const footer = offered.length > 0 && (
    <>
      <Button
        variant="secondary"
        label={t("objective.copy.all")}
        onPress={() => setChosen(offered.map(({ id }) => id))}
      />
      <Button
        label={t("objective.copy.submit", { count: chosen.length })}
        disabled={chosen.length === 0}
        busy={copy.isRunning}
        onPress={() => copy.run(chosen, onClose)}
      />
    </>
  );
  const isEmpty = read.data && offered.length === 0 && !read.hasMore;
  return (
    <Sheet title={copy.label} onClose={onClose} footer={footer}>
      <Text tone="neutral">{t(isEmpty ? "objective.copy.none" : "objective.copy.hint")}</Text>
      <Loaded read={read} skeletonCards={1}>
        {() => <View>{offered.map(checkbox)}</View>}
      </Loaded>
      <ShowMore read={read} />
    </Sheet>
  );
}

/** Carries a choice of the listed objectives into the next quarter. */
export function CopyButton({ filter }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("objective.copy.action", { quarter: formatQuarter(addQuarters(filter.quarter, 1)) });
  return (
    <>
      <OnlineButton
        variant="plain"
        icon={Copy}
        label={label}
        onPress={() => setIsOpen(true)}
        className="self-start"
      />
      {isOpen && <CopySheet filter={filter} onClose={() => setIsOpen(false)} />}
    </>
  );
}
