import type { Item } from "@quarterbeat/contract/item";
import { quarterOf } from "@quarterbeat/domain/time/quarter";
import Pencil from "lucide-react-native/icons/pencil";
import Target from "lucide-react-native/icons/target";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useMember } from "../../session/useSession";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Row } from "../common/Row";
import { SearchSheet } from "../common/SearchSheet";
import { useItemActions } from "../item/useItemActions";
import { useKeyResults } from "./useKeyResults";

/** Starts with the key results of the item's team, if it has any, and searches the whole company's. */
function KeyResultSheet({ item, onClose }: { item: Item; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { edit } = useItemActions();
  const [q, setQ] = useState("");
  const quarter = quarterOf(item.weekStart, useMember().quarterStartMonth);
  const ofTeam = useKeyResults({ quarter, teamId: item.teamId });
  const read = useKeyResults(
    q || ofTeam.data?.length === 0 ? { quarter, q } : { quarter, teamId: item.teamId },
  );
  return (
    <SearchSheet
      title={t("keyResult.link.choose")}
      searchLabel={t("keyResult.link.search")}
      search={q}
      onSearch={setQ}
      read={read}
      describe={({ title, objectiveTitle, ownerName }) => ({
        label: title,
        note: `${objectiveTitle} · ${ownerName}`,
      })}
      chosenId={item.keyResultId ?? undefined}
      onPick={({ id, title, objectiveId }) =>
        edit(item, { keyResultId: id, keyResult: { title, objectiveId } })
      }
      clear={{
        label: t("keyResult.link.remove"),
        onPress: () => edit(item, { keyResultId: null, keyResult: null }),
      }}
      onClose={onClose}
    />
  );
}

/** The key result that an item serves. It leads to the objective, and its author can change it. */
export function ItemKeyResultRow({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const { keyResult, can } = item;
  if (!keyResult && !can.edit) return null;
  const pick = (): void => setIsPicking(true);
  const row = { leading: <Icon icon={Target} />, title: t("keyResult.title") };
  return (
    <View className="justify-center">
      {keyResult ? (
        <Row
          {...row}
          note={keyResult.title}
          to={["Objective", { id: keyResult.objectiveId }]}
          trailing={can.edit && <View className="w-9" />}
        />
      ) : (
        <Row {...row} note={t("keyResult.link.none")} onPress={pick} />
      )}
      {keyResult && can.edit && (
        <IconButton
          icon={Pencil}
          size={16}
          label={t("keyResult.link.change")}
          onPress={pick}
          className="absolute right-6"
        />
      )}
      {isPicking && <KeyResultSheet item={item} onClose={() => setIsPicking(false)} />}
    </View>
  );
}
