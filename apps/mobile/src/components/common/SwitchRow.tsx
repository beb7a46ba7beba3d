import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { Row } from "./Row";
import { Touchable } from "./Touchable";

type Props = { title: string; note?: string; value: boolean; onChange(value: boolean): void };

export function Switch({ title, value, onChange }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="h-11 justify-center rounded-xl"
    >
      <View
        className={cn(
          "h-7 w-12 justify-center rounded-full px-1",
          value ? "items-end bg-accent" : "bg-outline",
        )}
      >
        <View className="h-5 w-5 rounded-full bg-card" />
      </View>
    </Touchable>
  );
}

export function SwitchRow(props: Props): ReactNode {
  return <Row title={props.title} note={props.note} trailing={<Switch {...props} />} />;
}
