import { type ReactNode, useEffect, useState } from "react";
import { Modal } from "react-native";

import type { OverlayProps } from "./Overlay";

/** The control that opened the last dialog from outside any dialog. */
let screenTrigger: Element | null = null;

/**
 * Returns the focus to the control that opened the dialog. Modal records that control in an effect,
 * which is too late when the dialog has an `autoFocus` input.
 */
function useFocusReturn(): void {
  const [trigger] = useState(() => document.activeElement);
  useEffect(() => {
    if (trigger?.isConnected && !trigger.closest("[aria-modal]")) screenTrigger = trigger;
    return () => {
      if (document.activeElement !== document.body) return;
      // A menu item is unmounted together with its menu.
      const target = trigger?.isConnected ? trigger : screenTrigger;
      if (target instanceof HTMLElement) target.focus({ preventScroll: true });
    };
  }, [trigger]);
}

export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  useFocusReturn();
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
