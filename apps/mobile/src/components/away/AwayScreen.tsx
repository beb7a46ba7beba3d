import type { AwayRoute } from "@quarterbeat/backend/feature/away/awayRoute";
import type { Away } from "@quarterbeat/contract/away";
import { weekTopic } from "@quarterbeat/contract/week";
import type { Period } from "@quarterbeat/domain/organisation/away";
import { sundayOf, weekRange } from "@quarterbeat/domain/time/week";
import { formatDays } from "@quarterbeat/i18n/format";
import TreePalm from "lucide-react-native/icons/tree-palm";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRead } from "../../api/useRead";
import { useParams } from "../../navigation/go";
import { useSession } from "../../session/useSession";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { EmptyRow } from "../common/EmptyRow";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Loaded } from "../common/Loaded";
import { Row } from "../common/Row";
import { Screen } from "../common/Screen";
import { showToast } from "../common/toast";
import { AwayForm } from "./AwayForm";
import { useMarkAway } from "./useMarkAway";

function Periods({ away: { person, periods, currentWeek } }: { away: Away }): ReactNode {
  const { t } = useTranslation();
  const mark = useMarkAway(person.id);

  function remove(period: Period): void {
    const undo = { label: t("common.undo"), onPress: () => mark.run({ ...period, away: true }) };
    mark.run({ ...period, away: false }, () => showToast(t("away.removed"), undo));
  }

  return (
    <Card rows title={t("away.planned")}>
      {periods.length === 0 && <EmptyRow text={t("away.none")} />}
      {periods.map((period) => {
        const weeks = weekRange(period.firstWeek, period.lastWeek);
        const days = formatDays(period.firstWeek, sundayOf(period.lastWeek));
        const trailing = (
          <>
            {weeks.includes(currentWeek) && <Chip tone="accent" label={t("away.now")} />}
            <IconButton
              icon={X}
              label={t("away.remove", { period: days })}
              onPress={() => remove(period)}
              className="-mr-2"
            />
          </>
        );
        return (
          <Row
            key={period.firstWeek}
            leading={<Icon icon={TreePalm} />}
            title={days}
            note={t("away.weeks", { count: weeks.length })}
            trailing={trailing}
          />
        );
      })}
    </Card>
  );
}

export function AwayScreen(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const [{ userId = user.id }] = useParams<"Away">();
  const read = useRead({
    key: ["away", userId],
    topics: [weekTopic(userId)],
    fetch: (api) => api<AwayRoute>().people[":userId"].away.$get({ param: { userId } }),
  });
  return (
    <Screen
      narrow
      title={t("settings.Away.title")}
      subtitle={userId === user.id ? undefined : read.data?.person.name}
    >
      <Loaded read={read} skeletonCards={2}>
        {(away) => (
          <>
            <AwayForm away={away} />
            <Periods away={away} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
