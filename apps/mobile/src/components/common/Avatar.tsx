import type { Person } from "@quarterbeat/contract/fields";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useScheme } from "../../theme/theme";
import { Text } from "./Text";

function initialsOf(name: string): string {
  const [first = "", ...rest] = name.split(/\s+/).map((word) => [...word][0]);
  return (first + (rest.at(-1) ?? "")).toUpperCase();
}

export function Avatar({ person, size = 32 }: { person: Person; size?: number }): ReactNode {
  const hue = Number.parseInt(person.id.slice(-6), 16) % 360;
  const [ground, ink] = useScheme() === "dark" ? [20, 88] : [89, 22];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: `hsl(${hue}, 55%, ${ground}%)` }}
    >
      <Text
        allowFontScaling={false}
        className="font-heavy"
        style={{ fontSize: size * 0.38, lineHeight: size, color: `hsl(${hue}, 55%, ${ink}%)` }}
      >
        {initialsOf(person.name)}
      </Text>
    </View>
  );
}
