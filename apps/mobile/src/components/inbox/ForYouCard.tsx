import { addTime, DAY } from "@quarterbeat/domain/time/instant";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { now } from "../../session/clock";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { NoticeRow } from "./NoticeRow";
import { QuestionRow } from "./QuestionRow";
import { useInbox, useNotices } from "./useInbox";

const MOST_ROWS = 3;

/** The top of the Inbox, on My Week: open questions, then the last week's news from colleagues. */
export function ForYouCard(): ReactNode {
  const { t } = useTranslation();
  const questions = (useInbox().data?.questions ?? []).slice(0, MOST_ROWS);
  const weekAgo = addTime(now(), -7 * DAY);
  const notices = (useNotices().data ?? [])
    .filter(({ from, kind, createdAt }) => from && kind !== "question" && createdAt > weekAgo)
    .slice(0, MOST_ROWS - questions.length);
  if (questions.length + notices.length === 0) return null;

  const seeAll = <Button variant="plain" label={t("inbox.seeAll")} to={["Inbox"]} className="-mr-3" />;
  return (
    <Card rows title={t("inbox.forYou")} action={seeAll}>
      {questions.map((question) => (
        <QuestionRow key={question.id} question={question} />
      ))}
      {notices.map((notice) => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
    </Card>
  );
}
