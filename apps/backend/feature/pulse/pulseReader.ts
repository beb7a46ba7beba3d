import type { Person } from "@quarterbeat/contract/fields";
import type { Page } from "@quarterbeat/contract/page";
import type { PulseEntry } from "@quarterbeat/contract/pulse";
import { pulseAverage } from "@quarterbeat/domain/pulse/pulse";
import { sum } from "es-toolkit";

import type { Actor } from "../../access/actor";
import { toPerson } from "../../access/colleagues";
import { makeManagerLookup } from "../../access/managerLookup";
import { canSeeMeasures } from "../../access/people";
import { canSeeTeam } from "../../access/teams";
import type { Dependencies } from "../../dependencies";
import { toSinglePage } from "../../lib/paging";
import { makePulseRepository, type PulseScope, type Respondent } from "./pulseRepository";

function computeAverage(actor: Actor, respondents: Respondent[]): PulseEntry["team"] {
  const stars = respondents.flatMap((respondent) => respondent.stars ?? []);
  const seesEveryAnswer = respondents.length > 0 && respondents.every((each) => canSeeMeasures(actor, each));
  return pulseAverage({ answers: stars.length, stars: sum(stars) }, seesEveryAnswer);
}

export function makePulseReader({ db, actors }: Dependencies) {
  const pulse = makePulseRepository(db);
  const managers = makeManagerLookup(db, actors);

  return {
    /** The caller must have checked that `actor` may see the answers of `scope.userId`. */
    async list(actor: Actor, scope: PulseScope): Promise<PulseEntry[]> {
      const questions = await pulse.listAsked(actor.companyId, scope);
      return questions.flatMap(({ teamId, respondents, ...question }) => {
        const isTeamVisible = teamId === null || canSeeTeam(actor, teamId);
        if (!isTeamVisible && scope.userId !== actor.userId) return [];
        return { ...question, team: computeAverage(actor, isTeamVisible ? respondents : []) };
      });
    },

    /** Everyone except `actor` who sees `actor`'s answers. */
    async listReaders(actor: Actor): Promise<Page<Person>> {
      return toSinglePage((await managers.listOverseers(actor)).map(toPerson));
    },
  };
}

export type PulseReader = ReturnType<typeof makePulseReader>;
