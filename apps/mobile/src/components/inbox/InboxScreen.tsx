import { countOpenQuestions, excludeOpenQuestions } from "@quarterbeat/contract/notice";
import Bell from "lucide-react-native/icons/bell";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { Loaded } from "../common/Loaded";
import { PagedScreen } from "../common/PagedScreen";
import { SectionHeading } from "../common/SectionHeading";
import { NoticeRow } from "./NoticeRow";
import { OwedCards } from "./OwedCards";
import { useInbox, useNotices } from "./useInbox";
import { useMarkRead } from "./useMarkRead";

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const inbox = useInbox();
  const notices = useNotices();
  const isNew = useMarkRead(notices.data);
  const owed = inbox.data;
  const news = notices.data && owed ? excludeOpenQuestions(notices.data, owed) : notices.data;
  const count = owed && countOpenQuestions(owed) + owed.reviews.count + owed.keyResults.length;

  return (
    <PagedScreen
      narrow
      rows
      title={t("navigation.Inbox")}
      subtitle={count === undefined ? undefined : t("inbox.waiting", { count })}
      actions={
        <IconButton icon={SlidersHorizontal} label={t("inbox.settings")} to={["NotificationSettings"]} />
      }
      read={{ ...notices, data: news }}
      keyOf={(notice) => notice.id}
      render={(notice) => <NoticeRow notice={notice} isNew={isNew(notice)} />}
      empty={
        !count && (
          <EmptyState
            icon={Bell}
            title={t("inbox.empty.title")}
            body={t("inbox.empty.body")}
            action={<Button variant="secondary" label={t("inbox.empty.action")} to={["Feed"]} />}
          />
        )
      }
    >
      {news && (
        <Loaded read={inbox} skeletonCards={1}>
          {(loaded) => <OwedCards inbox={loaded} readAt={inbox.readAt} />}
        </Loaded>
      )}
      {news?.length ? <SectionHeading title={t("inbox.happened")} /> : null}
    </PagedScreen>
  );
}
