import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { ShowMore } from "../common/ShowMore";
import { Text } from "../common/Text";
import { CommentRow } from "./CommentRow";
import type { CommentActions } from "./useCommentActions";
import type { useComments } from "./useComments";

type Props = ReturnType<typeof useComments> & {
  actions: CommentActions;
  /** Whether the server is known to have any, so that it matters if they have not loaded. */
  expectsSome?: boolean;
};

export function CommentList({ read, shown, actions, expectsSome }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {expectsSome && !read.data && (
        <View className="min-h-14 flex-row items-center gap-2 border-line border-t py-2">
          <Text variant="note" className="flex-1">
            {read.error?.message ?? t("common.loading")}
          </Text>
          {read.error && <Button variant="plain" label={t("common.retry")} onPress={read.reload} />}
        </View>
      )}
      {shown.map((comment) => (
        <CommentRow key={comment.id} comment={comment} actions={actions} />
      ))}
      <ShowMore read={read} />
    </>
  );
}
