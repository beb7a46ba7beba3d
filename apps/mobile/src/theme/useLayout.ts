import { useEffect } from "react";
import { Dimensions, useWindowDimensions } from "react-native";
import { create } from "zustand";

type Layout = {
  /** Bottom tabs and sheets, where wider screens have a sidebar and dialogs. */
  isPhone: boolean;
  /** Room for two columns, or a table, beside the sidebar. */
  isWide: boolean;
  /** Room for a table's optional columns. Matches the `xl:` class prefix. */
  isExtraWide: boolean;
};

/** The window's width when each active lock was taken, oldest first. */
const useLayoutLocks = create<{ widths: number[] }>(() => ({ widths: [] }));

/**
 * Keeps the current layout while the caller is mounted. Rotating the device would otherwise remount
 * parts of a screen, which closes their sheets and discards the input.
 */
export function useLayoutLock(): void {
  useEffect(() => {
    useLayoutLocks.setState(({ widths }) => ({ widths: [...widths, Dimensions.get("window").width] }));
    return () => useLayoutLocks.setState(({ widths }) => ({ widths: widths.slice(0, -1) }));
  }, []);
}

export function useLayout(): Layout {
  const windowWidth = useWindowDimensions().width;
  const width = useLayoutLocks(({ widths }) => widths[0] ?? windowWidth);
  return { isPhone: width < 768, isWide: width >= 1024, isExtraWide: width >= 1280 };
}
