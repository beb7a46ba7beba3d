import { DAY } from "@quarterbeat/domain/time/instant";
import { beforeAll, describe, expect, test } from "vitest";

import { COLLEAGUES, createAccessWorld, TEAM_READERS } from "../../../test/support/accessWorld";
import { ok, outcome } from "../../../test/support/client";
import { readAll } from "../../../test/support/pages";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { writeItems } from "../../feed/test/writeItems";
import { addKeyResult, addKpi, addObjective, addProject, ofTeam } from "../../goal/test/goals";

const server = serverForTests();

const pathFor = (q, kind = undefined) => `/search?q=${encodeURIComponent(q)}${kind ? `&kind=${kind}` : ""}`;
const hits = async (person, ...search) => (await ok(person.get(pathFor(...search)))).data;
const texts = async (...search) => (await hits(...search)).map((hit) => hit.text);

describe("matching", () => {
  const TEXTS = [
    "Résumé screening in Zürich",
    "Große Straße, Łódź and Tromsø",
    "Отчёт за неделю",
    "週次報告を書く",
    "Fix check-out (PAY-412) at https://shop.test/cart",
    "ship🚀now",
    "한".repeat(500),
  ];
  let admin = null;
  beforeAll(async () => {
    ({ admin } = await createCompany(server));
    await writeItems(server, admin, TEXTS);
  });

  test.each([
    ["resume", 0],
    ["ZUR rés", 0],
    ["scréening", 0],
    ["strasse lodz tromso", 1],
    ["ОТЧЕТ", 2],
    ["報告", 3],
    ["out", 4],
    ["pay-41", 4],
    ["cart", 4],
    ["now", 5],
    ["한한", 6],
  ])("%s finds its item", async (q, position) => {
    expect(await texts(admin, q)).toEqual([TEXTS[position]]);
  });

  test.each(["sume", "resume lodz", "", "%", "_", "'", "\\", "!():*&|<->", "#", "@", "x".repeat(200)])(
    "%j finds nothing",
    async (q) => expect(await texts(admin, q)).toEqual([]),
  );

  test.each(["/search", "/search?q=%00", "/search?q=a&cursor=x", "/search?q=a&kind=x"])(
    "%s is refused",
    async (path) => expect(await outcome(admin.get(path))).toBe("400 invalid_input"),
  );
});

test("every kind is found by those who can see its team, and by nobody else", async () => {
  const world = await createAccessWorld(server);
  const { company, team, owner, manager } = world;
  const named = { ...ofTeam(team.id), name: "Zephyr", title: "Zephyr" };
  await company.addPerson("Zoë Zéphyr", { teamId: team.id });
  await owner.addItem("plans", "Plan #big-zephyr and #other");
  await addKeyResult(manager, await addObjective(manager, named), { title: "Zephyrs sold" });
  await addKpi(manager, named);
  await addProject(manager, named);
  await (await createCompany(server)).admin.addItem("plans", "Another company's zephyr");

  const kinds = ["person", "objective", "keyResult", "kpi", "project", "tag", "item"];
  for (const viewer of COLLEAGUES) {
    const found = (await hits(world[viewer], "zeph")).map((hit) => hit.kind);
    expect(found, viewer).toEqual(TEAM_READERS.includes(viewer) ? kinds : []);
  }
  expect(await texts(owner, "#zeph", "tag")).toEqual(["#big-zephyr"]);
});

test("an item is found by its present words, while it exists and can be seen", async () => {
  const { owner, admin, observer, team } = await createAccessWorld(server);
  const [edited, deleted, removed] = await writeItems(server, owner, [
    "Old #old",
    "Old #older",
    "Old #oldest",
  ]);
  await ok(owner.patch(`/items/${edited.id}`, { text: "New" }));
  await ok(owner.delete(`/items/${deleted.id}`));
  await ok(admin.post(`/items/${removed.id}/remove-text`));
  expect(await texts(admin, "old")).toEqual([]);
  expect(await texts(observer, "new")).toEqual(["New"]);

  await ok(admin.patch(`/teams/${team.id}`, { visibility: "private" }));
  expect(await texts(observer, "new")).toEqual([]);
  expect(await texts(owner, "new")).toEqual(["New"]);
});

test("items page newest first across days, each once", async () => {
  const { admin } = await createCompany(server);
  const written = [];
  for (const count of [30, 70, 5]) {
    written.push(...(await writeItems(server, admin, Array(count).fill("Weekly sync"))));
    server.clock.advance(3 * DAY);
  }
  const found = await readAll(admin, pathFor("week"));
  const order = ({ createdAt, id }) => createdAt + id;
  expect(found.map(order)).toEqual(written.map(order).sort().reverse());
});

test("an imported item whose text was removed is not found by its issue key", async () => {
  const { admin } = await createCompany(server);
  const [item] = await writeItems(server, admin, ["Fix login"], { source: "tracker", externalKey: "WEB-7" });
  expect(await texts(admin, "WEB-7")).toEqual(["Fix login"]);

  await ok(admin.post(`/items/${item.id}/remove-text`));
  expect(await texts(admin, "WEB-7")).toEqual([]);
});
