import { FlashList } from "@shopify/flash-list";
import type { PropsWithChildren, ReactNode } from "react";
import { Platform, View } from "react-native";

import type { PagedRead } from "../../api/useRead";
import { cn } from "../../theme/cn";
import { Loaded } from "./Loaded";
import { ScreenFrame, ScreenHeader, type ScreenProps, useColumn } from "./ScreenFrame";
import { ShowMore } from "./ShowMore";
import { useRefreshControl } from "./useRefreshControl";

type Props<Entry> = PropsWithChildren<ScreenProps> & {
  read: PagedRead<Entry>;
  keyOf(entry: Entry): string;
  render(entry: Entry): ReactNode;
  empty: ReactNode;
  /** The entries are `Row`s of one long card, not cards of their own. */
  rows?: boolean;
  /** Goes below the list. */
  after?: ReactNode;
};

/** A screen that is one long list. It draws only what is in view, and loads more near the end. `children` go above it. */
export function PagedScreen<Entry>({
  read,
  keyOf,
  render,
  empty,
  rows,
  after,
  children,
  ...screen
}: Props<Entry>): ReactNode {
  const column = useColumn(screen.narrow);
  const refreshControl = useRefreshControl();
  const entries = read.data ?? [];

  function frame(entry: Entry, index: number): ReactNode {
    if (!rows) return <View className="pb-3">{render(entry)}</View>;
    const ends = [
      index === 0 && "rounded-t-2xl border-t",
      index === entries.length - 1 && "rounded-b-2xl border-b",
    ];
    return (
      <View className={cn("overflow-hidden border-line border-x bg-card px-4", ends)}>
        <View className={cn(index === 0 && "-mt-px")}>{render(entry)}</View>
      </View>
    );
  }

  return (
    <ScreenFrame {...screen}>
      <FlashList
        data={entries}
        keyExtractor={keyOf}
        // FlashList recycles cells. Without the key, an entry would inherit the state of the previous one.
        renderItem={({ item, index }) => (
          <View key={keyOf(item)} className={column}>
            {frame(item, index)}
          </View>
        )}
        onEndReached={read.loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View className={cn("gap-3 pb-3", column)}>
            <ScreenHeader {...screen} />
            {children}
          </View>
        }
        ListFooterComponent={
          <View className={cn("gap-3 pb-8", column)}>
            <Loaded read={read}>{() => (entries.length === 0 ? empty : <ShowMore read={read} />)}</Loaded>
            {after && <View className="mt-3 gap-3">{after}</View>}
          </View>
        }
      />
    </ScreenFrame>
  );
}
