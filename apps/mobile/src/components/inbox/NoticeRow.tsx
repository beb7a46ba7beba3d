import type { Notice } from "@quarterbeat/contract/notice";
import { describeDeed, describeSubject, destinationOf } from "@quarterbeat/contract/noticeWording";
import type { NoticeKind } from "@quarterbeat/domain/notice/kinds";
import AtSign from "lucide-react-native/icons/at-sign";
import Award from "lucide-react-native/icons/award";
import CheckCheck from "lucide-react-native/icons/check-check";
import Heart from "lucide-react-native/icons/heart";
import Lock from "lucide-react-native/icons/lock";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ComponentProps, ReactNode } from "react";

import { Icon } from "../common/Icon";
import { InboxRow } from "./InboxRow";

const MARKS: Partial<Record<NoticeKind, ComponentProps<typeof Icon>>> = {
  question: { icon: MessageCircle },
  answer: { icon: MessageCircle },
  comment: { icon: MessageCircle },
  mention: { icon: AtSign, colour: "accent" },
  oneOnOne: { icon: Lock },
  review: { icon: CheckCheck, colour: "good" },
  upvote: { icon: Award, colour: "warn" },
  like: { icon: Heart },
};

export function NoticeRow({ notice, isNew }: { notice: Notice; isNew?: boolean }): ReactNode {
  const mark = MARKS[notice.kind];
  return (
    <InboxRow
      from={notice.from}
      deed={describeDeed(notice)}
      text={notice.text}
      subject={describeSubject(notice)}
      at={notice.createdAt}
      to={destinationOf(notice)}
      isNew={isNew}
      icon={mark && <Icon {...mark} />}
    />
  );
}
