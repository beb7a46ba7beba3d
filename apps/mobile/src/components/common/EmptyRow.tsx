import type { ReactNode } from "react";

import { Text } from "./Text";

/** The placeholder in a card that has no rows. */
export function EmptyRow({ text }: { text: string }): ReactNode {
  return (
    <Text tone="neutral" className="border-line border-t py-3">
      {text}
    </Text>
  );
}
