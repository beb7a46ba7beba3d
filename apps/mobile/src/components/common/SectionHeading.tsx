import type { ReactNode } from "react";

import { cn } from "../../theme/cn";
import { Text } from "./Text";

/** A heading on the page background, above one or more cards. */
export function SectionHeading({ title, className }: { title: string; className?: string }): ReactNode {
  return (
    <Text variant="heading" role="heading" aria-level={2} className={cn("px-1 pt-2", className)}>
      {title}
    </Text>
  );
}
