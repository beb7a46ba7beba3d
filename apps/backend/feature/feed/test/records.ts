import { randomUUID } from "node:crypto";

import { beginLife } from "@quarterbeat/domain/item/item";

import { placeIn } from "../../../access/audience";
import { ok } from "../../../test/support/client";
import { makeItemWriter } from "../../item/itemWriter";

/** Writes many plans at once, as a mail or a sync does. */
export async function writeItems(server, person, texts, fields = {}) {
  const { dependencies } = server.backend;
  const actor = await dependencies.actors.find(person.companyId, person.id);
  const { weekStart, categories } = await person.week();
  const plan = {
    ...beginLife("plans", weekStart),
    ...placeIn(actor, actor.homeTeamId),
    companyId: person.companyId,
    userId: person.id,
    categoryId: categories.find((category) => category.kind === "plans").id,
    source: "email",
    ...fields,
  };
  return makeItemWriter(dependencies).add(texts.map((text) => ({ ...plan, id: randomUUID(), text })));
}

/** An objective and its one key result, of the same title. */
export async function addKeyResult(person, owner, title) {
  const objective = await ok(
    person.post("/objectives", { id: randomUUID(), ...owner, quarter: "2027-Q1", title }),
  );
  const keyResult = { id: randomUUID(), title, startValue: 0, targetValue: 200, unit: "trials" };
  return ok(person.post(`/objectives/${objective.id}/key-results`, keyResult));
}
