import type { PulseRoute } from "@quarterbeat/backend/feature/pulse/pulseRoute";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRead } from "../../api/useRead";
import { Avatar } from "../common/Avatar";
import { Loaded } from "../common/Loaded";
import { Row } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

function ReadersSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const read = useRead({
    key: ["pulse-readers"],
    topics: [ORGANISATION_TOPIC],
    fetch: (api) => api<PulseRoute>().pulse.readers.$get(),
  });
  return (
    <Sheet title={t("pulse.readersTitle")} onClose={onClose}>
      <Text tone="neutral">{t("pulse.readersBody")}</Text>
      <Loaded read={read} skeletonCards={1}>
        {({ data }) => (
          <View>
            {data.map((person) => (
              <Row key={person.id} leading={<Avatar person={person} />} title={person.name} />
            ))}
            {data.length === 0 && <Text>{t("pulse.noReaders")}</Text>}
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}

/** Says who sees one's answers, and names them when pressed. */
export function PulseReaders(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        className="-my-3 min-h-11 justify-center self-start rounded-lg"
      >
        <Text variant="note" className="underline decoration-dotted">
          {t("pulse.seenBy")}
        </Text>
      </Touchable>
      {isOpen && <ReadersSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
