import type { ReactNode } from "react";

import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/** An input's validation error, which screen readers announce. Renders nothing without a `message`. */
export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="note" tone="bad" role="alert">
      {message}
    </Text>
  );
}
