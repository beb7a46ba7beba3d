import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Pick<TouchableProps, "to" | "onPress"> & {
  title: string;
  note?: string;
  /** An icon or avatar. */
  leading?: ReactNode;
  /** A chip, or in a row that is not itself pressed, a button. */
  trailing?: ReactNode;
};

const FRAME = "min-h-14 flex-row items-center gap-3 py-2";

/** A line in a card of rows. */
export function Row({ title, note, leading, trailing, ...press }: Props): ReactNode {
  const content = (
    <>
      {leading}
      <View className="min-w-24 flex-1">
        <Text variant="strong">{title}</Text>
        {note ? <Text variant="note">{note}</Text> : null}
      </View>
      {trailing}
    </>
  );
  return (
    <View className="border-line border-t">
      {press.to || press.onPress ? (
        <Touchable {...press} className={cn(FRAME, "-mx-4 px-4 hover:bg-wash")}>
          {content}
          <Icon icon={ChevronRight} size={16} />
        </Touchable>
      ) : (
        <View className={FRAME}>{content}</View>
      )}
    </View>
  );
}
