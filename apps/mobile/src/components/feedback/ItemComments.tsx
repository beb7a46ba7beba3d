import type { Item } from "@quarterbeat/contract/item";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMember } from "../../session/useSession";
import { EmptyRow } from "../common/EmptyRow";
import { CommentList } from "./CommentList";
import { Composer } from "./Composer";
import { ItemLikes } from "./ItemLikes";
import type { ItemCommentState } from "./useItemComments";

type Props = { item: Item; comments: ItemCommentState };

/** Renders an item's likes, followed by its comments. */
export function ItemComments({ item, comments }: Props): ReactNode {
  const { t } = useTranslation();
  const { can } = useMember();
  return (
    <View>
      <ItemLikes item={item} />
      <CommentList {...comments} expectsSome={item.commentCount > 0} />
      {!can.write && item.commentCount === 0 && <EmptyRow text={t("feedback.noComments")} />}
    </View>
  );
}

export function ItemComposer({ item, comments, autoFocus }: Props & { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Composer
      autoFocus={autoFocus}
      label={t("feedback.write")}
      draftName={`comment:${item.id}`}
      itemId={item.id}
      onSend={comments.actions.post}
    />
  );
}
