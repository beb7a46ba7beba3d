import { type PropsWithChildren, type ReactNode, useLayoutEffect, useState } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

export type OverlayProps = PropsWithChildren<{
  label: string;
  /** Called for Android's Back and a browser's Escape key. */
  onRequestClose(): void;
}>;

let mountedOverlayCount = 0;

/**
 * A Modal is a presented view controller. UIKit ignores a second one from the same presenter, and leaves
 * the screen blocked if two are dismissed together. So only the first overlay is a Modal.
 * The others would cover a system dialog, such as the share sheet, and must not open one.
 */
function IosOverlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const [container, setContainer] = useState<"modal" | "window">();

  useLayoutEffect(() => {
    const isFirst = mountedOverlayCount === 0;
    mountedOverlayCount += 1;
    Keyboard.dismiss();
    // Waits one frame, so that a Modal unmounted in the same commit is dismissed first.
    const frameId = requestAnimationFrame(() => setContainer(isFirst ? "modal" : "window"));
    return () => {
      cancelAnimationFrame(frameId);
      mountedOverlayCount -= 1;
    };
  }, []);

  if (!container) return null;
  if (container === "window") return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      aria-label={label}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

/** Mounts `children` after `onShow`: until then the dialog is not focusable, and `autoFocus` opens no keyboard. */
function AndroidOverlay({ label, onRequestClose, children }: OverlayProps): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() => setIsShown(true)}
      onRequestClose={onRequestClose}
    >
      {isShown && children}
    </Modal>
  );
}

/** Renders `children` over the whole window. Any number can be mounted, nested or as siblings. */
export const Overlay = Platform.OS === "ios" ? IosOverlay : AndroidOverlay;
