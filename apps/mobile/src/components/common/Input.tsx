import type { ReactNode, Ref } from "react";
import { Platform, TextInput, type TextInputKeyPressEvent, type TextInputProps } from "react-native";

import { cn } from "../../theme/cn";
import { usePalette } from "../../theme/theme";

export type InputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  /** Enter calls this and keeps the focus, in a field of several lines too. Shift+Enter breaks the line. */
  onEnter?(): void;
};

/** Bare text entry. `TextField` adds the label and the frame. */
export function Input({ onEnter, className, ...props }: InputProps): ReactNode {
  const { accent, muted } = usePalette();

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const isBusy = ["shiftKey", "isComposing"].some((key) => Reflect.get(event.nativeEvent, key));
    if (event.nativeEvent.key !== "Enter" || isBusy) return;
    event.preventDefault();
    onEnter?.();
  }
  const enter: TextInputProps =
    Platform.OS === "web" ? { onKeyPress } : { submitBehavior: "submit", onSubmitEditing: () => onEnter?.() };

  return (
    <TextInput
      placeholderTextColor={muted}
      {...Platform.select({
        ios: { selectionColor: accent },
        android: { cursorColor: accent, selectionHandleColor: accent },
      })}
      maxFontSizeMultiplier={2}
      textAlignVertical={props.multiline ? "top" : "center"}
      {...(onEnter && enter)}
      {...(Platform.OS === "web" && { rows: 1 })}
      {...props}
      className={cn(
        // `text-lg` would also set a line height, which pushes the text off centre on iOS.
        "max-h-40 min-h-11 min-w-0 flex-1 px-0 py-[11px] font-body text-[16px] text-ink",
        "web:leading-[22px] web:placeholder:text-muted web:placeholder-shown:text-ink",
        className,
      )}
    />
  );
}
