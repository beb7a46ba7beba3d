import { randomUUID } from "node:crypto";

import { beginLife } from "@quarterbeat/domain/item/item";

import { placeIn } from "../../../access/audience";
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
