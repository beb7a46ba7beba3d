import { formatWeek } from "@quarterbeat/i18n/format";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useParams } from "../../navigation/go";
import { useToday } from "../../session/clock";
import { Avatar } from "../common/Avatar";
import { Chip } from "../common/Chip";
import { Columns } from "../common/Columns";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { PulseAnswers } from "../pulse/PulseAnswers";
import { reportStatus } from "../week/reportStatus";
import { useChosenWeek } from "../week/useChosenWeek";
import { usePersonWeek } from "../week/usePersonWeek";
import { WeekSection } from "../week/WeekSection";

export function MemberWeekScreen(): ReactNode {
  const { t } = useTranslation();
  const { currentWeek } = useToday();
  const [params] = useParams<"MemberWeek">();
  const { week } = useChosenWeek(params.week);
  const read = usePersonWeek(params.userId, week);
  const { data } = read;
  return (
    <Screen
      title={data?.person.name ?? t("navigation.TeamReport")}
      subtitle={formatWeek(week)}
      leading={data && <Avatar person={data.person} size={44} />}
      actions={data && <Chip {...reportStatus(data.report, currentWeek)} />}
    >
      <Loaded read={read}>
        {(loaded) => (
          <Columns side={<PulseAnswers week={loaded} />}>
            {loaded.categories.map((category) => (
              <WeekSection key={category.id} week={loaded} category={category} />
            ))}
          </Columns>
        )}
      </Loaded>
    </Screen>
  );
}
