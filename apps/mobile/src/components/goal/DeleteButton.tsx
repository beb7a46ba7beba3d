import type { ReactNode } from "react";

import { Button } from "../common/Button";
import { type Deletion, useDeleteAction } from "./useDeleteAction";

/** For a form in a sheet. The sheet stays open, with its edits, unless the deletion succeeds. */
export function DeleteButton({
  closeSheet,
  ...deletion
}: Omit<Deletion, "onDeleted"> & { closeSheet(): void }): ReactNode {
  const { label, icon, run } = useDeleteAction({ ...deletion, onDeleted: closeSheet });
  return <Button variant="danger" label={label} icon={icon} onPress={run} className="self-start" />;
}
