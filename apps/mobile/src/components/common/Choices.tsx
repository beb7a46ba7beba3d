import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import type { Option } from "./PickerSheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type ChoicesProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
};

/** A few options side by side, such as a list's filters. */
export function Choices<Value>({ label, options, value, onChange }: ChoicesProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-1">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className="min-h-11 max-w-full justify-center rounded-xl"
          >
            <View
              className={cn(
                "min-w-11 rounded-full border px-2.5 py-1.5",
                isChosen ? "border-accent-fill bg-accent-tint" : "border-line bg-card",
              )}
            >
              <Text
                tone={isChosen ? "accent" : "neutral"}
                numberOfLines={1}
                className="text-center font-strong text-sm"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
