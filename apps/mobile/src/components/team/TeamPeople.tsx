import type { UserId } from "@quarterbeat/domain/ids";
import { seatIn } from "@quarterbeat/domain/organisation/standing";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { Row } from "../common/Row";
import { ShowMore } from "../common/ShowMore";
import { RoleChip } from "../member/RoleChip";
import { useMembers } from "../member/useMembers";
import { AddPersonSheet } from "./AddPersonSheet";

/** Those who are in a team or observe it. */
export function TeamPeople({ team, onOpen }: { team: Team; onOpen(userId: UserId): void }): ReactNode {
  const { t } = useTranslation();
  const read = useMembers({ teamId: team.id });
  const [isAdding, setIsAdding] = useState(false);
  const action = !team.archivedAt && (
    <Button
      variant="plain"
      icon={Plus}
      label={t("team.addPerson")}
      onPress={() => setIsAdding(true)}
      className="-mr-3"
    />
  );

  return (
    <Loaded read={read} skeletonCards={1}>
      {(people) => (
        <Card rows title={t(people.length > 0 ? "settings.People.title" : "team.nobody")} action={action}>
          {people.map((person) => (
            <Row
              key={person.id}
              leading={<Avatar person={person} />}
              title={person.name}
              note={
                person.homeTeamId && person.homeTeamId !== team.id ? t("team.reportsElsewhere") : undefined
              }
              trailing={<RoleChip of={seatIn(person, team.id)?.role ?? "observer"} />}
              onPress={() => onOpen(person.id)}
            />
          ))}
          <ShowMore read={read} />
          {isAdding && <AddPersonSheet team={team} onClose={() => setIsAdding(false)} />}
        </Card>
      )}
    </Loaded>
  );
}
