import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PagedRead } from "../../api/useRead";
import { Button } from "./Button";
import { Loaded } from "./Loaded";
import { type Option, OptionList } from "./PickerSheet";
import { Sheet } from "./Sheet";
import { ShowMore } from "./ShowMore";
import { SearchField } from "./TextField";

type Props<Row> = {
  title: string;
  searchLabel?: string;
  search: string;
  onSearch(words: string): void;
  read: PagedRead<Row>;
  describe(row: Row): Omit<Option<string>, "value">;
  chosenId: string | undefined;
  onPick(row: Row): void;
  /** Offers to choose nothing, while something is chosen. */
  clear?: { label: string; onPress(): void };
  onClose(): void;
  /** Rendered above the list until a search is typed. */
  children?: ReactNode;
};

/** Picks one of a list that the server searches, and closes. */
export function SearchSheet<Row extends { id: string }>(props: Props<Row>): ReactNode {
  const { t } = useTranslation();
  const { read, chosenId, clear, onClose, searchLabel = t("common.search") } = props;

  function pick(id?: string): void {
    const row = read.data?.find((each) => each.id === id);
    onClose();
    if (row) props.onPick(row);
    else clear?.onPress();
  }

  const footer = clear && chosenId && (
    <Button variant="secondary" label={clear.label} onPress={() => pick()} />
  );
  return (
    <Sheet
      title={props.title}
      onClose={onClose}
      toolbar={
        <SearchField autoFocus label={searchLabel} value={props.search} onChangeText={props.onSearch} />
      }
      footer={footer}
    >
      {props.search === "" && props.children}
      <Loaded read={read} skeletonCards={1}>
        {(rows) => (
          <OptionList
            options={rows.map((row) => ({ ...props.describe(row), value: row.id }))}
            value={chosenId}
            onPick={pick}
          />
        )}
      </Loaded>
      <ShowMore read={read} />
    </Sheet>
  );
}
