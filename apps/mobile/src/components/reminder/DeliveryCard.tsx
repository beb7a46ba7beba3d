import type { DeliveryRoute } from "@quarterbeat/backend/feature/scheduledMail/deliveryRoute";
import {
  DELIVERY_DAYS,
  DELIVERY_TOPIC,
  type DeliveryTotals,
  type MailFailure,
} from "@quarterbeat/contract/reminder";
import { formatAgo, formatNumber } from "@quarterbeat/i18n/format";
import CircleCheck from "lucide-react-native/icons/circle-check";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAction } from "../../api/useAction";
import { usePagedRead } from "../../api/useRead";
import { now } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Figures } from "../common/Figures";
import { Loaded } from "../common/Loaded";
import { Notice } from "../common/Notice";
import { Row } from "../common/Row";
import { ShowMore } from "../common/ShowMore";
import { Text } from "../common/Text";
import { showToast } from "../common/toast";

const OUTCOMES = ["sent", "retrying", "failed"] as const;

function FailureRow({ failure }: { failure: MailFailure }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useMember().user;
  const { person, kind, attempts, triedAt, reason, retrying } = failure;
  const history = t("reminder.delivery.attempts", {
    mail: t(`reminder.kinds.${kind}.title`),
    count: attempts,
    ago: formatAgo(triedAt, now(), timezone),
  });
  return (
    <Row
      title={person.name}
      note={`${history}\n${reason}`}
      trailing={
        <Chip
          tone={retrying ? "warn" : "bad"}
          label={t(`reminder.delivery.${retrying ? "retrying" : "failed"}`)}
        />
      }
    />
  );
}

function Failures(): ReactNode {
  const { t } = useTranslation();
  const read = usePagedRead({
    key: ["mail-failures"],
    topics: [DELIVERY_TOPIC],
    fetch: (api, cursor) => api<DeliveryRoute>()["mail-delivery"].failures.$get({ query: { cursor } }),
  });
  const retry = useAction([DELIVERY_TOPIC], (api) => api<DeliveryRoute>()["mail-delivery"].retry.$post());
  return (
    <>
      <View>
        <Loaded read={read} skeletonCards={1}>
          {(failures) =>
            failures.map((failure) => (
              <FailureRow key={`${failure.person.id} ${failure.kind} ${failure.period}`} failure={failure} />
            ))
          }
        </Loaded>
        <ShowMore read={read} />
      </View>
      <Button
        variant="soft"
        icon={RefreshCw}
        label={t("reminder.delivery.retry")}
        busy={retry.isRunning}
        onPress={() => retry.run(undefined, () => showToast(t("reminder.delivery.retried")))}
        className="self-start"
      />
    </>
  );
}

export function DeliveryCard({ totals }: { totals: DeliveryTotals }): ReactNode {
  const { t } = useTranslation();
  const isFailing = totals.failed + totals.retrying > 0;
  const figures = OUTCOMES.map((name) => ({
    label: t(`reminder.delivery.${name}`),
    value: formatNumber(totals[name]),
  }));
  return (
    <Card
      title={t("reminder.delivery.title")}
      action={<Text variant="note">{t("reminder.delivery.period", { count: DELIVERY_DAYS })}</Text>}
    >
      {isFailing || totals.sent > 0 ? (
        <>
          <Figures figures={figures} />
          {isFailing ? (
            <Failures />
          ) : (
            <Notice tone="good" icon={CircleCheck} text={t("reminder.delivery.allWell")} />
          )}
        </>
      ) : (
        <Text tone="neutral">{t("reminder.delivery.nothingYet")}</Text>
      )}
    </Card>
  );
}
