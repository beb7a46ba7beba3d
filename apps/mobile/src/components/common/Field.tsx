import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

export type FieldProps = { label: string; hint?: string; error?: string };

/** A control with its label above it, and its hint or error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  useAnnouncement(error);
  return (
    <View className="gap-1">
      <Text className="font-strong text-sm">{label}</Text>
      {children}
      {error ? (
        <Text variant="note" tone="bad" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="note">{hint}</Text> : null}
    </View>
  );
}
