import type { PersonPageRoute } from "@quarterbeat/backend/feature/personPage/personPageRoute";
import type { Period, PersonPage } from "@quarterbeat/contract/personPage";
import { feedbackTopic } from "@quarterbeat/contract/review";
import { weekTopic } from "@quarterbeat/contract/week";
import { formatWeek } from "@quarterbeat/i18n/format";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Settings from "lucide-react-native/icons/settings";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRead } from "../../api/useRead";
import { useParams } from "../../navigation/go";
import { useToday } from "../../session/clock";
import { useMember } from "../../session/useSession";
import { useLayout } from "../../theme/useLayout";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Columns } from "../common/Columns";
import { EmptyRow } from "../common/EmptyRow";
import { FilterChoices } from "../common/FilterChoices";
import { Icon } from "../common/Icon";
import { Loaded } from "../common/Loaded";
import { Row } from "../common/Row";
import { Screen } from "../common/Screen";
import { UpvoteButton } from "../feedback/UpvoteButton";
import { PersonGoalsCard } from "../goal/PersonGoalsCard";
import { OneOnOneButton } from "../oneOnOne/OneOnOneButton";
import { WeekLine } from "../teamReport/WeekLine";
import { PersonFigures } from "./PersonFigures";
import { listQuarters, PERIOD_NAMES, periodOf } from "./periods";
import { RecognitionCard } from "./RecognitionCard";

function PersonActions({ page: { person, oneOnOne, can } }: { page: PersonPage }): ReactNode {
  const { t } = useTranslation();
  const className = useLayout().isPhone ? "grow px-2" : undefined;
  if (!can.upvote && !oneOnOne && !can.setAway) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {can.upvote && <UpvoteButton person={person} className={className} />}
      {oneOnOne && <OneOnOneButton pair={oneOnOne} className={className} />}
      {can.setAway && (
        <Button
          variant="secondary"
          icon={CalendarOff}
          label={t("person.away")}
          to={["Away", { userId: person.id }]}
          className={className}
        />
      )}
    </View>
  );
}

function PersonContents({ page, period }: { page: PersonPage; period: Period }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { user, can, quarterStartMonth } = useMember();
  const userId = page.person.id;
  const [latestGoalsCard, ...earlierGoalsCards] = listQuarters(period, quarterStartMonth).map((quarter) => (
    <PersonGoalsCard key={quarter} userId={userId} quarter={quarter} />
  ));
  const highlights = (
    <>
      <RecognitionCard page={page} period={period} />
      {latestGoalsCard}
    </>
  );
  const side = (
    <>
      {isWide && highlights}
      {earlierGoalsCards}
      {page.can.seeMeasures && (
        <Card rows>
          <Row to={["PulseResults", { userId }]} leading={<Icon icon={Star} />} title={t("person.pulse")} />
          {can.administer && (
            <Row
              to={["PersonSettings", { userId }]}
              leading={<Icon icon={Settings} />}
              title={t("person.settings")}
            />
          )}
        </Card>
      )}
    </>
  );
  return (
    <Columns side={side}>
      <PersonFigures page={page} />
      {!isWide && highlights}
      <Card rows title={t("person.weeks")}>
        {page.weeks.length === 0 && <EmptyRow text={t("person.noWeeks")} />}
        {page.weeks.map((line) => {
          const week = line.report.weekStart;
          return (
            <WeekLine
              key={week}
              to={["MemberWeek", { userId, week }]}
              title={formatWeek(week)}
              isOwn={userId === user.id}
              {...line}
            />
          );
        })}
      </Card>
    </Columns>
  );
}

export function PersonScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const [{ userId, ...params }, setParams] = useParams<"Person">();
  const periodName = PERIOD_NAMES.find((name) => name === params.period) ?? "recent";
  const period = periodOf(periodName, useToday().currentWeek, useMember().quarterStartMonth);
  const read = useRead({
    key: ["person-page", userId, period],
    topics: [weekTopic(userId), feedbackTopic(userId)],
    keepPrevious: true,
    fetch: (api) =>
      api<PersonPageRoute>().people[":userId"].overview.$get({ param: { userId }, query: period }),
  });
  const page = read.data;
  const standing = page && (page.active ? t(`common.roles.${page.role}`) : t("person.left"));
  const actions = page && <PersonActions page={page} />;

  return (
    <Screen
      title={page?.person.name ?? t("person.title")}
      subtitle={page && [standing, ...page.teams.map(({ name }) => name)].join(" · ")}
      leading={page && <Avatar person={page.person} size={isPhone ? 44 : 52} />}
      actions={!isPhone && actions}
    >
      {isPhone && actions}
      {page && (
        <FilterChoices
          label={t("person.period")}
          options={PERIOD_NAMES.map((value) => ({ value, label: t(`person.periods.${value}`) }))}
          value={periodName}
          onChange={(chosen) => setParams({ period: chosen })}
        />
      )}
      <Loaded read={read}>{(loaded) => <PersonContents page={loaded} period={period} />}</Loaded>
    </Screen>
  );
}
