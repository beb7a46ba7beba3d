import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";

import { Button } from "./Button";

type Props = {
  /** The filter's name, for screen readers. */
  label: string;
  valueLabel: string;
  icon?: LucideIcon;
  renderSheet(close: () => void): ReactNode;
};

/** Shows a filter's current value, and opens the sheet that changes it. */
export function FilterButton({ label, valueLabel, icon, renderSheet }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={icon}
        trailingIcon={ChevronDown}
        label={valueLabel}
        aria-label={`${label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        className="max-w-56 shrink px-3"
      />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
