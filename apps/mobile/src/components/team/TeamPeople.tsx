import type { MemberRoute } from "@quarterbeat/backend/feature/member/memberRoute";
import type { Person } from "@quarterbeat/contract/fields";
import { ORGANISATION_TOPIC } from "@quarterbeat/contract/topic";
import type { UserId } from "@quarterbeat/domain/ids";
import { seatIn, standingAs, widen } from "@quarterbeat/domain/organisation/standing";
import type { Team } from "@quarterbeat/domain/organisation/teamTree";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { bodyOf } from "../../api/client";
import { useAction } from "../../api/useAction";
import { Avatar } from "../common/Avatar";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { Row } from "../common/Row";
import { ShowMore } from "../common/ShowMore";
import { RoleChip } from "../member/RoleChip";
import { useMembers } from "../member/useMembers";
import { PersonSheet } from "./PersonPicker";

/** Those who are in a team or observe it. */
export function TeamPeople({ team, onOpen }: { team: Team; onOpen(userId: UserId): void }): ReactNode {
  const { t } = useTranslation();
  const read = useMembers({ teamId: team.id });
  const [isPicking, setIsPicking] = useState(false);
  const add = useAction([ORGANISATION_TOPIC], async (api, { id: userId }: Person) => {
    const member = api<MemberRoute>().members[":userId"];
    const { teams } = widen(await bodyOf(member.$get({ param: { userId } })), standingAs("member", team.id));
    await member.$patch({ param: { userId }, json: { teams } });
  });
  const action = !team.archivedAt && (
    <Button
      variant="plain"
      icon={Plus}
      label={t("team.addPerson")}
      busy={add.isRunning}
      onPress={() => setIsPicking(true)}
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
          {isPicking && (
            <PersonSheet title={t("team.addPerson")} onChange={add.run} onClose={() => setIsPicking(false)} />
          )}
        </Card>
      )}
    </Loaded>
  );
}
