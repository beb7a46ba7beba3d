import Plus from "lucide-react-native/icons/plus";
import type { ComponentProps, ReactNode } from "react";

import { useIsOnline } from "../../api/connection";
import { useLayout } from "../../theme/useLayout";
import { Button } from "./Button";
import { IconButton } from "./IconButton";

// These buttons are disabled offline. Use them for writes that do not go through the outbox.

export function OnlineButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button {...props} disabled={!useIsOnline()} />;
}

export function OnlineIconButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return <IconButton size={16} {...props} disabled={!useIsOnline()} />;
}

/** A list's main action, which a phone has room for only as a plus. */
export function NewButton(props: { label: string; onPress(): void }): ReactNode {
  return useLayout().isPhone ? (
    <OnlineIconButton
      {...props}
      icon={Plus}
      size={20}
      colour="on-solid"
      className="bg-accent hover:bg-accent"
    />
  ) : (
    <OnlineButton {...props} icon={Plus} />
  );
}
