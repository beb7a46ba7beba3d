import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, type RefObject, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { cn } from "../../theme/cn";
import { TONES } from "../../theme/theme";
import { Chip } from "../common/Chip";
import { PickerSheet } from "../common/PickerSheet";
import { Touchable } from "../common/Touchable";
import type { AddTarget } from "./addTargets";
import { QuickAdd } from "./QuickAdd";
import { SECTION_TONES } from "./sections";

type Props = {
  targets: AddTarget[];
  /** Plans is selected if no target has this key. */
  selectedKey: string | undefined;
  onSelectKey(key: string): void;
  inputRef: RefObject<TextInput | null>;
};

/** A phone's one quick-add field, above the keyboard, with a choice of section. */
export function QuickAddBar({ targets, selectedKey, onSelectKey, inputRef }: Props): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const target =
    targets.find(({ key }) => key === selectedKey) ??
    targets.find(({ category }) => category.kind === "plans");
  if (!target) return null;

  const options = targets.map(({ key, name, category }) => ({
    value: key,
    label: name,
    leading: <View className={cn("h-2 w-2 rounded-full", TONES[SECTION_TONES[category.kind]].fill)} />,
  }));
  const section = (
    <Touchable
      aria-label={t("week.add.sectionNamed", { name: target.name })}
      onPress={() => setIsChoosing(true)}
      className="min-h-11 max-w-32 justify-center rounded-xl"
    >
      <Chip icon={ChevronDown} tone={SECTION_TONES[target.category.kind]} label={target.name} />
    </Touchable>
  );
  return (
    <>
      <QuickAdd inputRef={inputRef} target={target} draftName="bar" leading={section} />
      {isChoosing && (
        <PickerSheet
          title={t("week.add.section")}
          options={options}
          value={target.key}
          onPick={onSelectKey}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
