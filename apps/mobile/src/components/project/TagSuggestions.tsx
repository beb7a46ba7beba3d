import type { ReactNode } from "react";

export function TagSuggestions(_props: { text: string; onComplete(text: string): void }): ReactNode {
  return null;
}
