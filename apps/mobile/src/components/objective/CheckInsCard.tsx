import type { CheckInRoute } from "@quarterbeat/backend/feature/keyResult/checkInRoute";
import type { CheckIn, CorrectCheckIn } from "@quarterbeat/contract/keyResult";
import { objectiveTopic } from "@quarterbeat/contract/objective";
import type { ObjectiveId } from "@quarterbeat/domain/ids";
import { formatValue } from "@quarterbeat/i18n/formatValue";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAction } from "../../api/useAction";
import { usePagedRead } from "../../api/useRead";
import { Card } from "../common/Card";
import { ListCard } from "../common/ListCard";
import { OnlineIconButton } from "../common/OnlineButton";
import { Text } from "../common/Text";
import { CheckInRow } from "../goal/CheckInRow";
import { CheckInSheet } from "../goal/CheckInSheet";
import { DeleteButton } from "../goal/DeleteButton";
import { topicsOf } from "./useObjectives";

function CorrectButton({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { id, keyResult } = checkIn;
  const topics = topicsOf(keyResult.objectiveId);
  const correct = useAction(topics, (api, json: CorrectCheckIn) =>
    api<CheckInRoute>()["check-ins"][":id"].$patch({ param: { id }, json }),
  );
  const name = t("checkIn.named", {
    value: formatValue(checkIn.value, keyResult.unit),
    name: keyResult.title,
  });
  const close = (): void => setIsOpen(false);
  return (
    <>
      <OnlineIconButton
        icon={Pencil}
        label={t("checkIn.correctNamed", { name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CheckInSheet
          title={t("checkIn.correct")}
          unit={keyResult.unit}
          initial={checkIn}
          onSave={correct.submit}
          onClose={close}
        >
          <DeleteButton
            kind="checkIn"
            name={name}
            topics={topics}
            send={(api) => api<CheckInRoute>()["check-ins"][":id"].$delete({ param: { id } })}
            closeSheet={close}
          />
        </CheckInSheet>
      )}
    </>
  );
}

export function CheckInsCard({ id }: { id: ObjectiveId }): ReactNode {
  const { t } = useTranslation();
  const read = usePagedRead({
    key: ["checkIns", id],
    topics: [objectiveTopic(id)],
    keepOffline: true,
    fetch: (api, cursor) =>
      api<CheckInRoute>().objectives[":id"]["check-ins"].$get({ param: { id }, query: { cursor } }),
  });
  if (read.data?.length === 0) {
    return (
      <Card title={t("checkIn.list")}>
        <Text tone="neutral">{t("checkIn.none")}</Text>
      </Card>
    );
  }
  return (
    <ListCard title={t("checkIn.list")} read={read} collapsedCount={5}>
      {(checkIns) =>
        checkIns.map((checkIn) => (
          <CheckInRow
            key={checkIn.id}
            checkIn={checkIn}
            trailing={checkIn.can.edit && <CorrectButton checkIn={checkIn} />}
          />
        ))
      }
    </ListCard>
  );
}
