import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { ErrorText } from "./ErrorText";
import { Text } from "./Text";

export type FieldProps = { label: string; hint?: string; error?: string };

/** A control with its label above it, and its hint or error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View className="gap-1">
      <Text className="font-strong text-sm">{label}</Text>
      {children}
      <ErrorText message={error} />
      {hint && !error ? <Text variant="note">{hint}</Text> : null}
    </View>
  );
}
