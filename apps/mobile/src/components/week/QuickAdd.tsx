import Plus from "lucide-react-native/icons/plus";
import type { ReactNode, RefObject } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { useLayout } from "../../theme/useLayout";
import { ErrorText } from "../common/ErrorText";
import { IconButton } from "../common/IconButton";
import { Input } from "../common/Input";
import { TagSuggestions } from "../project/TagSuggestions";
import type { AddTarget } from "./addTargets";
import { QuickAddOptions } from "./QuickAddOptions";
import { useQuickAdd } from "./useQuickAdd";

type Props = {
  target: AddTarget;
  draftName: string;
  leading: ReactNode;
  inputRef: RefObject<TextInput | null>;
};

/** Enter adds the item and keeps the field. Pasted lines become one item each. */
export function QuickAdd({ target, draftName, leading, inputRef }: Props): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const state = useQuickAdd(draftName, target);
  const { text, setText, error, submit } = state;
  const isTyping = text !== "";

  function complete(completed: string): void {
    setText(completed);
    inputRef.current?.focus();
  }

  return (
    <View>
      <View className="flex-row items-center gap-2">
        {leading}
        <Input
          ref={inputRef}
          multiline
          aria-label={target.prompt}
          placeholder={target.prompt}
          value={text}
          onChangeText={setText}
          onEnter={submit}
          className={isPhone ? undefined : "web:text-base"}
        />
        {isPhone && (
          <IconButton
            icon={Plus}
            colour="on-solid"
            label={t("week.add.button")}
            onPress={submit}
            className="bg-accent hover:bg-accent"
          />
        )}
        {!isPhone && isTyping && (
          <IconButton icon={Plus} colour="accent" label={t("week.add.button")} onPress={submit} />
        )}
      </View>
      <ErrorText message={error} />
      {isTyping && <TagSuggestions text={text} onComplete={complete} />}
      {isTyping && <QuickAddOptions target={target} state={state} />}
    </View>
  );
}
