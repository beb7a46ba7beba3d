import type { Item } from "@quarterbeat/contract/item";
import { isDropped, sectionOf } from "@quarterbeat/domain/item/item";
import { formatWeek } from "@quarterbeat/i18n/format";
import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useParams } from "../../navigation/go";
import { Card } from "../common/Card";
import { Chip } from "../common/Chip";
import { Loaded } from "../common/Loaded";
import { Notice } from "../common/Notice";
import { Screen } from "../common/Screen";
import { Touchable } from "../common/Touchable";
import { ItemFeedback } from "../feedback/ItemFeedback";
import { OpenQuestionsCard } from "../inbox/OpenQuestionsCard";
import { UnsentMark } from "../outbox/UnsentMark";
import { PersonLink } from "../person/PersonLink";
import { ItemButtons } from "./ItemButtons";
import { ItemFacts } from "./ItemFacts";
import type { ShownItem } from "./itemWrites";
import { TaggedText } from "./TaggedText";
import { useItem } from "./useItem";

function stateOf(item: Item): "open" | "done" | "solved" | "dropped" {
  if (isDropped(item)) return "dropped";
  return item.status === "done" && item.kind === "problems" ? "solved" : item.status;
}

function ItemDetail({ item }: { item: ShownItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <TaggedText text={item.text} className="text-xl" />
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Chip
            tone={item.status === "done" ? "good" : "neutral"}
            label={t(`item.states.${stateOf(item)}`)}
          />
          {item.source === "email" && <Chip icon={Mail} label={t("item.byMail")} />}
          {item.tags.map((tag) => (
            <Touchable key={tag} to={["Tag", { tag }]} className="-my-3 min-h-11 justify-center rounded-xl">
              <Chip tone="accent" label={`#${tag}`} />
            </Touchable>
          ))}
          {item.isUnsent && <UnsentMark />}
        </View>
        <ItemButtons item={item} />
      </Card>
      {item.can.move && !item.can.edit && <Notice icon={Lock} text={t("item.textLocked")} />}
      <OpenQuestionsCard itemId={item.id} />
      <ItemFacts item={item} />
      <ItemFeedback item={item} />
    </>
  );
}

export function ItemScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ id }] = useParams<"Item">();
  const read = useItem(id);
  const item = read.data;
  const section = item && sectionOf(item);
  const category = section && section !== "custom" ? t(`week.sections.${section}`) : item?.categoryName;
  return (
    <Screen
      narrow
      title={category ?? t("item.title")}
      subtitle={item && t("item.byline", { name: item.author.name, week: formatWeek(item.weekStart) })}
      leading={item && <PersonLink person={item.author} />}
    >
      <Loaded read={read}>{(loaded) => <ItemDetail item={loaded} />}</Loaded>
    </Screen>
  );
}
