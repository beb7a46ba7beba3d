import { create } from "zustand";

/** Has `open` once a newer web app is on the device. */
export const useNewRelease = create<{ open?: () => void }>(() => ({}));
