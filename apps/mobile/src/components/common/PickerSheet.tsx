import Check from "lucide-react-native/icons/check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { cn } from "../../theme/cn";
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
  leading?: ReactNode;
  trailing?: ReactNode;
};

type ListProps<Value> = { options: readonly Option<Value>[]; value?: Value; onPick(value: Value): void };

export function OptionList<Value>({ options, value, onPick }: ListProps<Value>): ReactNode {
  const { t } = useTranslation();
  if (options.length === 0) return <Text tone="neutral">{t("common.noMatches")}</Text>;
  return (
    <View className="-mx-2">
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          aria-current={option.value === value}
          onPress={() => onPick(option.value)}
          className={cn(
            "min-h-12 flex-row items-center gap-3 rounded-xl px-3 py-1.5",
            option.value === value ? "bg-accent-tint" : "hover:bg-wash",
          )}
        >
          {option.leading}
          <View className="flex-1">
            <Text variant="strong">{option.label}</Text>
            {option.note ? <Text variant="note">{option.note}</Text> : null}
          </View>
          {option.value === value && <Icon icon={Check} colour="accent" />}
          {option.trailing}
        </Touchable>
      ))}
    </View>
  );
}

const SEARCH_FROM = 13;
const MOST_SHOWN = 100;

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
  const matches = options.filter(({ label }) => label.toLowerCase().includes(search.trim().toLowerCase()));
  function pick(picked: Value): void {
    onClose();
    onPick(picked);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= SEARCH_FROM && (
        // On a phone the keyboard would cover most of the options.
        <SearchField
          autoFocus={!isPhone}
          label={t("common.search")}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <OptionList options={matches.slice(0, MOST_SHOWN)} value={value} onPick={pick} />
      {matches.length > MOST_SHOWN && (
        <Text variant="note">{t("common.searchForMore", { count: matches.length - MOST_SHOWN })}</Text>
      )}
    </Sheet>
  );
}
