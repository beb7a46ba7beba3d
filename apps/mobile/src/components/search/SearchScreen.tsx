import { FIRST_HITS, HIT_KINDS, type HitKind } from "@quarterbeat/contract/search";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useLayout } from "../../theme/useLayout";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { ShowMore } from "../common/ShowMore";
import { SearchField } from "../common/TextField";
import { HitRow } from "./HitRow";
import { elementIdOf } from "./hits";
import { useHitKeys } from "./useHitKeys";
import { useSearch } from "./useSearch";
import { useSearchWords } from "./useSearchWords";

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { typed, setTyped, q, since } = useSearchWords();
  const [onlyKind, setOnlyKind] = useState<HitKind>();
  const read = useSearch(q, onlyKind);
  const hits = (q && read.data) || [];
  const keys = useHitKeys(hits, typed.trim() === q && read.readAt >= since);
  const chosen = isPhone ? undefined : keys.chosen;

  function type(text: string): void {
    keys.reset();
    setTyped(text);
  }

  function narrow(kind: HitKind | undefined): void {
    keys.reset();
    setOnlyKind(kind);
  }

  function renderKind(kind: HitKind): ReactNode {
    const ofKind = hits.filter((hit) => hit.kind === kind);
    if (ofKind.length === 0) return null;
    const mayHaveMore = !onlyKind && kind !== "item" && ofKind.length === FIRST_HITS;
    const showAll = (
      <Button variant="plain" label={t("search.showAll")} onPress={() => narrow(kind)} className="-mr-3" />
    );
    return (
      <Card key={kind} rows title={t(`search.kinds.${kind}`)} action={mayHaveMore && showAll}>
        {ofKind.map((hit) => (
          <HitRow key={hit.id} hit={hit} query={q} isSelected={hit === chosen} />
        ))}
      </Card>
    );
  }

  const noMatches = (
    <EmptyState icon={SearchX} title={t("search.none.title", { q })} body={t("search.none.body")} />
  );
  return (
    <Screen
      narrow
      title={t("navigation.Search")}
      subtitle={isPhone ? undefined : t("search.keys")}
      actions={
        onlyKind && (
          <Button variant="secondary" label={t("search.everything")} onPress={() => narrow(undefined)} />
        )
      }
    >
      <SearchField
        autoFocus
        enterKeyHint="search"
        label={t("search.field")}
        value={typed}
        onChangeText={type}
        onKeyPress={isPhone ? undefined : keys.onKeyPress}
        aria-activedescendant={chosen && elementIdOf(chosen)}
      />
      {q ? (
        <>
          <Loaded read={read}>{() => (hits.length > 0 ? HIT_KINDS.map(renderKind) : noMatches)}</Loaded>
          <ShowMore read={read} />
        </>
      ) : (
        <EmptyState icon={Search} title={t("search.start.title")} body={t("search.start.body")} />
      )}
    </Screen>
  );
}
