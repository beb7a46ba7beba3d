import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { TONES } from "../../theme/theme";
import { Chip } from "../common/Chip";
import { PickerSheet } from "../common/PickerSheet";
import { Touchable } from "../common/Touchable";
import type { AddTarget } from "./addTargets";
import { QuickAdd } from "./QuickAdd";
import { SECTION_TONES } from "./sections";

/** A phone's one quick-add field, above the keyboard, with a choice of section. */
export function QuickAddBar({ targets }: { targets: AddTarget[] }): ReactNode {
  const { t } = useTranslation();
  const [chosenKey, setChosenKey] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const target =
    targets.find(({ key }) => key === chosenKey) ?? targets.find(({ category }) => category.kind === "plans");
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
      <QuickAdd target={target} draftName="bar" leading={section} />
      {isChoosing && (
        <PickerSheet
          title={t("week.add.section")}
          options={options}
          value={target.key}
          onPick={setChosenKey}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
