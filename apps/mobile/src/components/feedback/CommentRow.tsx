import { type Comment, editCommentSchema } from "@quarterbeat/contract/comment";
import { splitByMentions } from "@quarterbeat/domain/feedback/mentions";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Text as NativeText, View } from "react-native";

import { useMember } from "../../session/useSession";
import { AutolinkedText } from "../common/AutolinkedText";
import { Button } from "../common/Button";
import { FormText } from "../common/Form";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { useSchemaForm } from "../common/useSchemaForm";
import type { ShownComment } from "./feedbackWrites";
import { QuestionChip } from "./QuestionChip";
import { Remark } from "./Remark";
import type { CommentActions } from "./useCommentActions";

type Props = { comment: ShownComment; actions: CommentActions };

const BUTTONS = "flex-row flex-wrap items-center justify-end gap-2 pt-1";

function CommentBody({
  comment: { text, mentions, isQuestion, answered, asked },
}: {
  comment: Comment;
}): ReactNode {
  const { t } = useTranslation();
  const { user } = useMember();
  return (
    <>
      <Text selectable>
        {splitByMentions(text, mentions).map((part) => (
          <NativeText
            key={part.start}
            className={part.people.length > 0 ? "font-strong text-accent" : undefined}
          >
            <AutolinkedText text={part.text} />
          </NativeText>
        ))}
      </Text>
      {isQuestion && (
        <View className="flex-row flex-wrap items-center gap-1.5">
          <QuestionChip answered={answered} />
          {asked && !answered && (
            <Text variant="note">
              {t(asked.id === user.id ? "feedback.question.forYou" : "feedback.question.for", {
                name: asked.name,
              })}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

function CommentEditor({ comment, actions, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(editCommentSchema, { text: comment.text }, ({ text }) => {
    if (text !== comment.text) actions.edit(comment, text);
    onClose();
  });
  return (
    <>
      <FormText autoFocus multiline form={form} name="text" label={t("feedback.yourComment")} />
      <View className={BUTTONS}>
        <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
        <Button label={t("common.save")} onPress={form.submit} />
      </View>
    </>
  );
}

export function CommentRow({ comment, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<"reading" | "editing" | "erasing">("reading");
  const { can } = comment;
  const close = (): void => setMode("reading");
  const buttons = mode === "reading" && can.delete && (
    <>
      {can.edit && (
        <IconButton
          icon={Pencil}
          size={16}
          label={t("feedback.editComment")}
          onPress={() => setMode("editing")}
        />
      )}
      <IconButton
        icon={Trash2}
        size={16}
        label={t("feedback.deleteComment")}
        onPress={() => (can.edit ? actions.remove(comment) : setMode("erasing"))}
      />
    </>
  );
  return (
    <Remark
      by={comment.author}
      at={comment.createdAt}
      note={comment.editedAt ? t("feedback.edited") : undefined}
      isUnsent={comment.isUnsent}
      actions={buttons}
    >
      {mode === "editing" ? (
        <CommentEditor comment={comment} actions={actions} onClose={close} />
      ) : (
        <CommentBody comment={comment} />
      )}
      {mode === "erasing" && (
        <View className={BUTTONS}>
          <Text variant="note" role="alert" className="grow">
            {t("feedback.eraseWarning")}
          </Text>
          <Button variant="secondary" label={t("common.cancel")} onPress={close} />
          <Button variant="danger" label={t("feedback.erase")} onPress={() => actions.remove(comment)} />
        </View>
      )}
    </Remark>
  );
}
