import type { DOMAttributes, KeyboardEvent } from "react";

const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function handleKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const control = event.currentTarget;
  const group = control.closest("[role=radiogroup]");
  const step = ARROW_STEPS[event.key];
  if (event.key === " ") {
    event.preventDefault();
    control.click();
  } else if (group && step) {
    event.preventDefault();
    const radios = [...group.querySelectorAll<HTMLElement>("[role=radio]")];
    radios.at((radios.indexOf(control) + step) % radios.length)?.focus();
  }
}

/**
 * Space presses a radio, switch or checkbox. The arrow keys move the focus within a radio group
 * without selecting, because a selection can save at once.
 */
export function getCheckableProps(): DOMAttributes<HTMLElement> {
  return { onKeyDown: handleKeyDown };
}

/** Shows `label` as the browser's tooltip. react-native-web does not forward a `title` prop. */
export function getTooltipProps(label: string): DOMAttributes<HTMLElement> {
  return { onMouseEnter: ({ currentTarget }) => currentTarget.setAttribute("title", label) };
}
