import { countOpenQuestions, excludeOpenQuestions } from "@quarterbeat/contract/notice";
import { addTime, DAY } from "@quarterbeat/domain/time/instant";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { now } from "../../session/clock";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { NoticeRow } from "./NoticeRow";
import { QuestionRows } from "./QuestionRows";
import { useInbox, useNotices } from "./useInbox";

const MAX_ROWS = 3;

/** The Inbox summary on My Week: open questions, then colleagues' notices from the last 7 days. */
export function ForYouCard(): ReactNode {
  const { t } = useTranslation();
  const inbox = useInbox().data;
  const allNotices = useNotices().data ?? [];
  if (!inbox) return null;

  const questionCount = Math.min(countOpenQuestions(inbox), MAX_ROWS);
  const weekAgo = addTime(now(), -7 * DAY);
  const notices = excludeOpenQuestions(allNotices, inbox)
    .filter(({ from, kind, createdAt }) => from && kind !== "question" && createdAt > weekAgo)
    .slice(0, MAX_ROWS - questionCount);
  if (questionCount + notices.length === 0) return null;

  const seeAll = <Button variant="plain" label={t("inbox.seeAll")} to={["Inbox"]} className="-mr-3" />;
  return (
    <Card rows title={t("inbox.forYou")} action={seeAll}>
      <QuestionRows questions={inbox.questions} oneOnOnes={inbox.oneOnOnes} limit={MAX_ROWS} />
      {notices.map((notice) => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
    </Card>
  );
}
