import type { Person } from "@quarterbeat/contract/fields";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "../common/Avatar";
import { Touchable } from "../common/Touchable";

/** A header's avatar, which opens the person's page. */
export function PersonLink({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      to={["Person", { userId: person.id }]}
      aria-label={t("person.open", { name: person.name })}
      className="rounded-full hover:opacity-80"
    >
      <Avatar person={person} size={44} />
    </Touchable>
  );
}
