import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PagedRead } from "../../api/useRead";
import { Button } from "./Button";
import { Card } from "./Card";
import { ShowMore } from "./ShowMore";

type Props<Row> = {
  title: string;
  action?: ReactNode;
  read: PagedRead<Row>;
  /** How many rows show until the reader asks for more. */
  foldedTo?: number;
  children(rows: Row[]): ReactNode;
};

/** A list beside a screen's main content. It draws nothing until it has something to show. */
export function ListCard<Row>({ read, foldedTo, children, ...card }: Props<Row>): ReactNode {
  const { t } = useTranslation();
  const [isFolded, setIsFolded] = useState(true);
  if (!read.data?.length) return null;
  const shown = isFolded ? read.data.slice(0, foldedTo) : read.data;
  return (
    <Card rows {...card}>
      {children(shown)}
      {shown.length < read.data.length ? (
        <View className="border-line border-t py-1">
          <Button variant="plain" label={t("common.showMore")} onPress={() => setIsFolded(false)} />
        </View>
      ) : (
        <ShowMore read={read} />
      )}
    </Card>
  );
}
