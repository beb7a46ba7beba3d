import type { ReactNode } from "react";
import { Modal } from "react-native";

import type { OverlayProps } from "./Overlay";

export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
