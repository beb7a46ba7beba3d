import type { ReactNode } from "react";

import { Button } from "../common/Button";
import { type Deletion, useDeleteAction } from "./useDeleteAction";

/** For the end of a form in a sheet, which must close before the question can open. */
export function DeleteButton({ closeSheet, ...deletion }: Deletion & { closeSheet(): void }): ReactNode {
  const { run, ...look } = useDeleteAction(deletion);
  function ask(): void {
    closeSheet();
    run();
  }
  return <Button {...look} variant="danger" onPress={ask} className="self-start" />;
}
