import type { Person } from "@quarterbeat/contract/fields";
import type { UserId } from "@quarterbeat/domain/ids";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { PersonField } from "../team/PersonPicker";

type Props = { except: UserId; onChange(successorId: UserId): void; error: string | undefined };

export function SuccessorField({ except, onChange, error }: Props): ReactNode {
  const { t } = useTranslation();
  const [successor, setSuccessor] = useState<Person>();
  function choose(person: Person): void {
    setSuccessor(person);
    onChange(person.id);
  }
  return (
    <PersonField
      label={t("member.successor")}
      hint={t("member.successorHint")}
      error={error}
      except={except}
      value={successor}
      onChange={choose}
    />
  );
}
