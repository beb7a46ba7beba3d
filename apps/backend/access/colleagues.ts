import type { Person } from "@quarterbeat/contract/fields";
import type { TeamId } from "@quarterbeat/domain/ids";

import { orNotFound } from "../error";
import { abilitiesOf } from "./abilities";
import type { Actor } from "./actor";
import { canSeeMeasures } from "./people";
import { canSeeTeam } from "./teams";

export function toPerson({ userId, name }: Actor): Person {
  return { id: userId, name };
}

/** The teams through which the actor knows a person, their home team first. */
export function knownTeamIds(actor: Actor, person: Actor): TeamId[] {
  const teamIds = [person.homeTeamId ?? [], person.teams.map((seat) => seat.teamId)].flat();
  return [...new Set(teamIds)].filter((id) => canSeeTeam(actor, id));
}

export function orHiddenPerson(actor: Actor, person: Actor | undefined): Actor {
  const isKnown = person && (canSeeMeasures(actor, person) || knownTeamIds(actor, person).length > 0);
  return orNotFound(isKnown && person);
}

/** Gives and gets feedback, as leavers and observers do not. */
export function takesPart(person: Actor): boolean {
  return person.active && abilitiesOf(person).write;
}

export function canUpvote(actor: Actor, person: Actor): boolean {
  return (
    actor.userId !== person.userId &&
    takesPart(actor) &&
    takesPart(person) &&
    knownTeamIds(actor, person).length > 0
  );
}
