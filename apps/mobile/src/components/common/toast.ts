import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

type ToastAction = { label: string; onPress(): unknown };

export const useToast = create<{ toast: { text: string; action?: ToastAction } | null }>(() => ({
  toast: null,
}));

/** One at a time: a new toast replaces the last. */
export function showToast(text: string, action?: ToastAction): void {
  useToast.setState({ toast: { text, action } });
  AccessibilityInfo.announceForAccessibility(text);
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
