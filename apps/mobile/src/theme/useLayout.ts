import { useWindowDimensions } from "react-native";

type Layout = {
  /** Bottom tabs and sheets, where wider screens have a sidebar and dialogs. */
  isPhone: boolean;
  /** Room for two columns, or a table, beside the sidebar. */
  isWide: boolean;
  /** Room for a table's optional columns. Matches the `xl:` class prefix. */
  isExtraWide: boolean;
};

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { isPhone: width < 768, isWide: width >= 1024, isExtraWide: width >= 1280 };
}
