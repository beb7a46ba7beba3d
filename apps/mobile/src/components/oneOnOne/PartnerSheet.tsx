import type { OneOnOneRoute } from "@quarterbeat/backend/feature/oneOnOne/oneOnOneRoute";
import type { Partner } from "@quarterbeat/contract/oneOnOne";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePagedRead } from "../../api/useRead";
import { go } from "../../navigation/go";
import { Avatar } from "../common/Avatar";
import { Loaded } from "../common/Loaded";
import { Row } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { ShowMore } from "../common/ShowMore";
import { Text } from "../common/Text";
import { SearchField } from "../common/TextField";
import { useOpenThread } from "./useOpenThread";

/** Starts a one-on-one with one of the person's managers or their own people. */
export function PartnerSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [q, setQ] = useState("");
  const open = useOpenThread();
  const read = usePagedRead({
    key: ["partners", q],
    topics: [ORGANISATION_TOPIC],
    keepPrevious: true,
    fetch: (api, cursor) => api<OneOnOneRoute>()["one-on-ones"].partners.$get({ query: { q, cursor } }),
  });

  function pick(partner: Partner): void {
    onClose();
    open.run(partner, ({ id }) => go("OneOnOne", { id }));
  }

  return (
    <Sheet title={t("oneOnOne.startTitle")} onClose={onClose}>
      <SearchField label={t("common.search")} value={q} onChangeText={setQ} />
      <Loaded read={read} skeletonCards={1}>
        {(partners) => (
          <View>
            {partners.length === 0 && (
              <Text tone="neutral">{t(q ? "common.noMatches" : "oneOnOne.noPartners")}</Text>
            )}
            {partners.map((partner) => (
              <Row
                key={partner.managerId + partner.memberId}
                leading={<Avatar person={partner.person} />}
                title={partner.person.name}
                note={t(
                  partner.managerId === partner.person.id ? "oneOnOne.yourManager" : "oneOnOne.reportsToYou",
                )}
                onPress={() => pick(partner)}
              />
            ))}
            <ShowMore read={read} />
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
