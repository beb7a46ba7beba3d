import Check from "lucide-react-native/icons/check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, View } from "react-native";

import { cn } from "../../theme/cn";
import type { Tone } from "../../theme/theme";
import { useLayout } from "../../theme/useLayout";
import { Icon } from "./Icon";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { SearchField } from "./TextField";
import { Touchable } from "./Touchable";

export type Option<Value> = {
  value: Value;
  label: string;
  note?: string;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
};

type ListProps<Value> = { options: readonly Option<Value>[]; value?: Value; onPick(value: Value): void };

export function OptionList<Value>({
  options,
  value,
  onPick,
  onSelectedLayout,
}: ListProps<Value> & { onSelectedLayout?(event: LayoutChangeEvent): void }): ReactNode {
  const { t } = useTranslation();
  if (options.length === 0) return <Text tone="neutral">{t("common.noMatches")}</Text>;
  return (
    <View className="-mx-2">
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          aria-current={option.value === value}
          onPress={() => onPick(option.value)}
          onLayout={option.value === value ? onSelectedLayout : undefined}
          className={cn(
            "min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-1.5",
            option.value === value ? "bg-accent-tint" : "hover:bg-wash",
          )}
        >
          {option.leading}
          <View className="flex-1">
            <Text variant="strong" tone={option.tone}>
              {option.label}
            </Text>
            {option.note ? <Text variant="note">{option.note}</Text> : null}
          </View>
          {option.value === value && <Icon icon={Check} colour="accent" />}
          {option.trailing}
        </Touchable>
      ))}
    </View>
  );
}

const MIN_OPTIONS_FOR_SEARCH = 13;
const MAX_VISIBLE_OPTIONS = 100;
/** How far below the top of the list the selected option is when the sheet opens. */
const SELECTED_OPTION_INSET = 120;

/** Picks one of a known list, and closes. A long list gets a search field. */
export function PickerSheet<Value>({
  title,
  options,
  value,
  onPick,
  onClose,
}: ListProps<Value> & { title: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const [search, setSearch] = useState("");
  const [selectedTop, setSelectedTop] = useState(0);
  const matches = options.filter(({ label }) => label.toLowerCase().includes(search.trim().toLowerCase()));

  function pickOption(picked: Value): void {
    onClose();
    onPick(picked);
  }

  function pickFirstMatch(): void {
    if (search && matches[0]) pickOption(matches[0].value);
  }

  // No `autoFocus` on a phone, where the keyboard would cover most of the options.
  const searchField = options.length >= MIN_OPTIONS_FOR_SEARCH && (
    <SearchField
      autoFocus={!isPhone}
      label={t("common.search")}
      value={search}
      onChangeText={setSearch}
      onEnter={isPhone ? undefined : pickFirstMatch}
    />
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      toolbar={searchField}
      scrollToOffset={search ? 0 : Math.max(0, selectedTop - SELECTED_OPTION_INSET)}
    >
      <OptionList
        options={matches.slice(0, MAX_VISIBLE_OPTIONS)}
        value={value}
        onPick={pickOption}
        onSelectedLayout={({ nativeEvent }) => setSelectedTop(nativeEvent.layout.y)}
      />
      {matches.length > MAX_VISIBLE_OPTIONS && (
        <Text variant="note">
          {t("common.searchForMore", { count: matches.length - MAX_VISIBLE_OPTIONS })}
        </Text>
      )}
    </Sheet>
  );
}
