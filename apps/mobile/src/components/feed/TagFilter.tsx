import Hash from "lucide-react-native/icons/hash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { FilterButton } from "../common/FilterButton";
import { SearchSheet } from "../common/SearchSheet";
import { useSearch } from "../search/useSearch";

type Props = {
  value: string | undefined;
  onChange(tag: string | undefined): void;
  /** Offered before anything is typed. */
  recent: string[];
};

function TagSheet({ value, onChange, recent, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const q = typed.replace("#", "").trim();
  const read = useSearch(q, "tag");
  return (
    <SearchSheet<{ id: string }>
      title={t("feed.tag")}
      searchLabel={t("feed.findTag")}
      search={typed}
      onSearch={setTyped}
      read={q ? read : { ...read, data: recent.map((id) => ({ id })) }}
      describe={({ id }) => ({ label: `#${id}` })}
      chosenId={value}
      onPick={({ id }) => onChange(id)}
      clear={{ label: t("feed.anyTag"), onPress: () => onChange(undefined) }}
      onClose={onClose}
    />
  );
}

export function TagFilter(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterButton
      icon={Hash}
      label={t("feed.tag")}
      valueLabel={props.value ?? t("feed.anyTag")}
      renderSheet={(close) => <TagSheet {...props} onClose={close} />}
    />
  );
}
