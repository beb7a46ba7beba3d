import ChevronDown from "lucide-react-native/icons/chevron-down";
import Hash from "lucide-react-native/icons/hash";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { Loaded } from "../common/Loaded";
import { OptionList } from "../common/PickerSheet";
import { Sheet } from "../common/Sheet";
import { SearchField } from "../common/TextField";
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

  function pick(tag: string | undefined): void {
    onClose();
    onChange(tag);
  }

  function list(tags: (string | undefined)[]): ReactNode {
    const options = tags.map((tag) => ({ value: tag, label: tag ? `#${tag}` : t("feed.anyTag") }));
    return <OptionList options={options} value={value} onPick={pick} />;
  }

  return (
    <Sheet title={t("feed.tag")} onClose={onClose}>
      <SearchField label={t("feed.findTag")} value={typed} onChangeText={setTyped} />
      {q ? (
        <Loaded read={read} skeletonCards={1}>
          {(hits) => list(hits.map((hit) => hit.id))}
        </Loaded>
      ) : (
        list([undefined, ...recent])
      )}
    </Sheet>
  );
}

export function TagFilter(props: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = props.value ?? t("feed.anyTag");
  return (
    <>
      <Button
        variant="secondary"
        icon={Hash}
        trailingIcon={ChevronDown}
        label={label}
        aria-label={`${t("feed.tag")}: ${label}`}
        onPress={() => setIsOpen(true)}
        className="max-w-56 shrink px-3"
      />
      {isOpen && <TagSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
