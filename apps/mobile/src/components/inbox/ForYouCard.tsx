import type { ReactNode } from "react";

export function ForYouCard(): ReactNode {
  return null;
}
