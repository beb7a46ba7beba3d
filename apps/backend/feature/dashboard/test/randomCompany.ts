import { randomUUID } from "node:crypto";

import { addDays } from "@quarterbeat/domain/time/calendar";
import { addTime, HOUR } from "@quarterbeat/domain/time/instant";
import { addWeeks, weekAt } from "@quarterbeat/domain/time/week";

import { ok } from "../../../test/support/client";
import { createCompany, PASSWORD } from "../../../test/support/people";
import { makeItemRepository } from "../../item/itemRepository";
import { makeItemWriter } from "../../item/itemWriter";

const ZONES = [
  "Pacific/Kiritimati",
  "Pacific/Auckland",
  "Asia/Kolkata",
  "UTC",
  "America/Los_Angeles",
  "Etc/GMT+12",
];
const VISIBILITIES = ["company", "company", "team", "private"];
const KINDS = ["plans", "plans", "plans", "problems", "progress", "custom"];

/** A company that lives through the API, as `pick(choices)` decides. A step that the rules refuse changes nothing. */
export async function createRandomCompany(server, pick) {
  const company = await createCompany(server);
  const { admin } = company;
  await ok(admin.post("/categories", { id: randomUUID(), name: "Ideas" }));
  const { categories, pulse } = await admin.week();
  const teamIds = [company.firstTeamId];
  for (const name of ["A", "B", "C", "D"]) {
    const team = await company.addTeam(name, {
      parentTeamId: pick([null, ...teamIds]),
      visibility: pick(VISIBILITIES),
    });
    teamIds.push(team.id);
  }

  const people = [];
  const written = [];
  const weekNear = (person, offsets = [-1, 0, 0, 1]) =>
    addWeeks(weekAt(server.clock.now(), person.timezone), pick(offsets));
  const dueDate = () =>
    pick([null, ...[-9, -2, -1, 0, 1, 3].map((days) => addDays(server.clock.now().slice(0, 10), days))]);
  const categoryId = (kind = pick(KINDS)) => categories.find((category) => category.kind === kind).id;

  function reseat(person) {
    person.teamIds = [...new Set([pick(teamIds), pick(teamIds)])];
    const teams = person.teamIds.map((teamId, index) => ({
      teamId,
      role: index === 0 ? person.role : "member",
    }));
    return admin.patch(`/members/${person.id}`, { teams, homeTeamId: pick(person.teamIds) });
  }

  async function join(role) {
    const name = `${pick(["ann", "Ben", "cal", "Dee"])}${people.length}`;
    const person = {
      ...(await company.addPerson(name, { role, teamId: pick(teamIds), timezone: pick(ZONES) })),
      role,
    };
    people.push(person);
    return reseat(person);
  }

  function write(author) {
    const item = { id: randomUUID(), text: "Work", categoryId: categoryId(), dueDate: dueDate() };
    written.push({ author, path: `/items/${item.id}`, id: item.id });
    return author.post("/items", { ...item, weekStart: weekNear(author), teamId: pick(author.teamIds) });
  }

  /** As a tracker's sync does. */
  function reassign(person, { id }) {
    const { dependencies } = server.backend;
    const changes = { userId: person.id, unassigned: pick([true, false]) };
    return dependencies.transaction(async () => {
      const item = await makeItemRepository(server.db).lock(id);
      if (item) await makeItemWriter(dependencies).change(item, { ...item, ...changes });
    });
  }

  const steps = [
    [10, write],
    [
      6,
      (_, { author, path }) =>
        author.post(`${path}/${pick(["finish", "finish", "drop", "reopen"])}`, {
          weekStart: weekNear(author),
        }),
    ],
    [4, (_, { author, path }) => author.patch(path, { dueDate: dueDate() })],
    [
      2,
      (_, { author, path }) => author.patch(path, { categoryId: categoryId(), teamId: pick(author.teamIds) }),
    ],
    [
      2,
      (_, { author, path }) =>
        pick([true, false]) ? author.delete(path) : author.post(`${path}/restore`, {}),
    ],
    [1, reassign],
    [3, (person) => person.post(`/weeks/${weekNear(person, [-2, -1, 0])}/submit`, {})],
    [
      3,
      async () => {
        const at = addTime(server.clock.now(), -pick([0, 0, 160]) * HOUR);
        for (const person of people.filter(() => pick([true, true, false])))
          await person.put(`/weeks/${weekAt(at, person.timezone)}/pulse/${pulse[0].questionId}`, {
            stars: pick([1, 2, 3, 4, 5]),
            at,
          });
      },
    ],
    [5, () => server.clock.set(addTime(server.clock.now(), pick([7, 13, 24, 50, 97, 168]) * HOUR))],
    [
      1,
      (person, _, week = weekNear(person)) =>
        admin.patch(`/people/${person.id}/away`, {
          firstWeek: week,
          lastWeek: week,
          away: pick([true, true, false]),
        }),
    ],
    [2, reseat],
    [1, () => join("member")],
    [
      1,
      (person) =>
        person.account.patch("/me", { timezone: Object.assign(person, { timezone: pick(ZONES) }).timezone }),
    ],
    [
      1,
      () =>
        admin.patch(
          `/teams/${pick(teamIds)}`,
          pick([{ visibility: pick(VISIBILITIES) }, { parentTeamId: pick(teamIds) }]),
        ),
    ],
    [
      1,
      (_, __, leaver = pick(people.filter(({ role }) => role === "member"))) =>
        pick([
          () => admin.post(`/members/${leaver.id}/deactivate`, {}),
          () => admin.post(`/members/${leaver.id}/restore`, {}),
          () => leaver.account.post("/me/delete", { password: PASSWORD }),
        ])(),
    ],
  ].flatMap(([weight, step]) => Array(weight).fill(step));

  for (const role of ["manager", "manager", "member", "member", "member", "member"]) await ok(join(role));
  for (const person of people) await ok(write(person));

  return {
    id: company.id,
    teamIds,
    viewers: [admin, ...people.filter(({ role }) => role === "manager")],
    step: () => pick(steps)(pick(people), pick(written)),
  };
}
