import { beforeEach, describe, expect } from "vitest";

import { ok } from "../../../test/support/client";
import { auditTrail } from "../../../test/support/organisation";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";
import { addKeyResult, addMeasured, checkIn, ofCompany, readObjective } from "../../goal/test/goals";
import { makeCompanyTest } from "./companyFixtures";
import { acceptInvite, downloadBytes, importFile, listProblems, postFile, previewFile } from "./importFile";

const server = serverForTests();
const test = makeCompanyTest(server);

const importOkrs = (admin, ...lines) => importFile(admin, "okrs", lines);

async function listObjectives(viewer) {
  const { data } = await ok(viewer.get("/objectives"));
  return Promise.all(data.map((objective) => readObjective(viewer, objective)));
}

test.for(["csv", "xlsx"])("the %s templates import as they are", async (format, { admin }) => {
  for (const kind of ["people", "okrs"])
    await importFile(
      admin,
      kind,
      await downloadBytes(server, admin, `/imports/${kind}/template?format=${format}`),
    );
  const [top, team, personal] = await listObjectives(admin);
  expect([top.keyResults.length, team.parentId, personal.parentId]).toEqual([2, top.id, team.id]);
});

test("rows with a blank objective continue the one above, and current values count as progress", async ({
  admin,
}) => {
  await importOkrs(
    admin,
    "Objective,Key result,Start,Target,Current",
    "Grow,Customers,0,200,50",
    ",Churn,8,4,5",
  );
  expect(await listObjectives(admin)).toMatchObject([{ title: "Grow", level: "company", progress: 0.5 }]);
});

test("a parent may be listed below its child", async ({ admin }) => {
  await importOkrs(admin, "Team,Objective,Parent", "Sales,Sell,grow", ",Grow,");
  const [parent, child] = await listObjectives(admin);
  expect(child).toMatchObject({ title: "Sell", ownerName: "Sales", parentId: parent.id });
});

test("the Owner column may name the team", async ({ admin }) => {
  await importOkrs(admin, "Level,Owner,Objective", "team,Sales,Sell");
  expect(await listObjectives(admin)).toMatchObject([{ level: "team", ownerName: "Sales" }]);
});

test("importing again changes nothing, and keeps a later check-in", async ({ admin }) => {
  const lines = ["Team,Objective,Key result,Target,Current", "Sales,Sell,Deals,10,2"];
  await importOkrs(admin, ...lines);
  await checkIn(admin, (await listObjectives(admin))[0].keyResults[0], 7);
  const before = [await listObjectives(admin), await auditTrail(admin)];
  await importOkrs(admin, ...lines);
  expect([await listObjectives(admin), await auditTrail(admin)]).toEqual(before);
});

test("an existing objective gains the key results that it lacks", async ({ company, admin }) => {
  await addMeasured(admin, 100, ofCompany(company));
  await importOkrs(admin, "Objective,Key result,Target", "GROW,Customers,100", "GROW,Revenue,5");
  expect(await listObjectives(admin)).toMatchObject([
    { progress: 0.5, keyResults: [{}, { title: "Revenue" }] },
  ]);
});

test("one problem stops the whole import", async ({ admin }) => {
  const { status } = await postFile(admin, "okrs", ["Objective,Key result,Target", "A,B,1", "C,D,many"]);
  expect([status, await listObjectives(admin)]).toEqual([400, []]);
});

test("each problem is reported with its row", async ({ company, admin }) => {
  const observer = await company.addPerson("Vic", { role: "observer" });
  const problems = await listProblems(admin, "okrs", [
    "Level,Owner,Objective,Parent,Key result,Start,Target",
    ",,,,Orphan,,1",
    "company,,A,A,,,",
    "team,Ada Admin,B,,,,",
    "person,Nobody,C,,,,",
    `person,${observer.email},D,,,,`,
    "person,Ada Admin,E,Missing,,,",
    ",,F,,No target,,",
    ",,F,,Time,2 h,30 min",
  ]);
  expect(problems).toEqual(
    [
      /^2: The objective is missing/,
      /^3: A company objective has no parent/,
      /^4: .* needs its team/,
      /^5: Nobody here is called/,
      /^6: Vic cannot/,
      /^7: The parent “Missing”/,
      /^8: The target is missing/,
      /^9: .* different units/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
});

describe("values", () => {
  const previewTargets = (admin, targets, query) =>
    previewFile(
      admin,
      "okrs",
      ["Objective;Key result;Target", ...targets.map((target) => `A;B;${target}`)],
      query,
    );
  const listTargets = ({ objectives }) =>
    objectives[0].keyResults.map(({ targetValue, unit }) => [targetValue, unit]);

  test("are read with their units", async ({ admin }) => {
    expect(listTargets(await previewTargets(admin, ["45%", "$1,200.50", "1 200,5", "$1,200"]))).toEqual([
      [45, "%"],
      [1200.5, "$"],
      [1200.5, ""],
      [1200, "$"],
    ]);
  });

  test("that are ambiguous are named by row", async ({ admin }) => {
    expect(await previewTargets(admin, ["5", "1,200"])).toMatchObject({
      hasAmbiguousNumbers: true,
      problems: [{ row: 3, message: expect.stringContaining("Target “1,200”: This could mean 1200 or 1.2") }],
    });
  });

  test("that are ambiguous follow the file's other numbers", async ({ admin }) => {
    expect(listTargets(await previewTargets(admin, ["1.200", "99,5"]))[0]).toEqual([1200, ""]);
  });

  test("stay ambiguous if the other numbers disagree", async ({ admin }) => {
    expect((await previewTargets(admin, ["1.200", "99,5", "0.5"])).problems).toMatchObject([{ row: 2 }]);
  });

  test("that are ambiguous follow the chosen decimal separator", async ({ admin }) => {
    expect(listTargets(await previewTargets(admin, ["1,200"], "decimalSeparator=,"))).toEqual([[1.2, ""]]);
  });
});

describe("a quarter", () => {
  test("that is left out is the chosen one", async ({ admin }) => {
    const preview = await previewFile(admin, "okrs", ["Objective", "Grow"], "quarter=2027-Q3");
    expect(preview).toMatchObject({ defaultQuarter: "2027-Q3", objectives: [{ quarter: "2027-Q3" }] });
  });

  test("without a year takes the chosen quarter's year", async ({ admin }) => {
    const preview = await previewFile(admin, "okrs", ["Quarter,Objective", "Q2,Grow"], "quarter=2028-Q1");
    expect(preview).toMatchObject({ defaultQuarter: "2028-Q1", objectives: [{ quarter: "2028-Q2" }] });
  });

  test("given as a date that fits two is a problem", async ({ admin }) => {
    expect(await listProblems(admin, "okrs", ["Quarter,Objective", "01/04/2027,Grow"])).toEqual([
      expect.stringContaining("could be in 2027 Q2 or 2027 Q1"),
    ]);
  });
});

describe("an owner who has not joined", () => {
  beforeEach(async ({ admin, email }) => {
    await importFile(admin, "people", ["Email,Name,Team,Visibility", `${email},Mina Okafor,Board,private`]);
    await importOkrs(admin, "Level,Owner,Objective,Key result,Target", "person,mina okafor,Learn,Books,3");
  });

  test("is named on their goals", async ({ admin }) => {
    const ownerName = "Mina Okafor (not joined yet)";
    expect(await listObjectives(admin)).toMatchObject([{ ownerName, keyResults: [{ ownerName }] }]);
  });

  test("gets their goals on joining", async ({ admin, email }) => {
    const mina = await acceptInvite(server, admin, email);
    const ownership = { ownerId: mina.id, ownerName: "Mina Okafor" };
    expect(await listObjectives(mina)).toMatchObject([{ ...ownership, keyResults: [ownership] }]);
  });

  test("gets a key result that was added to their objective meanwhile", async ({ admin, email }) => {
    await addKeyResult(admin, (await listObjectives(admin))[0]);
    const mina = await acceptInvite(server, admin, email);
    expect(await listObjectives(mina)).toMatchObject([
      { keyResults: [{ ownerId: mina.id }, { ownerId: mina.id }] },
    ]);
  });

  test("keeps their team's privacy, also after the objective is edited", async ({ company, admin }) => {
    const [objective] = await listObjectives(admin);
    await ok(admin.patch(`/objectives/${objective.id}`, { title: "Study", ownerId: objective.ownerId }));
    expect(await listObjectives(await company.addPerson("Teammate of the admin"))).toEqual([]);
  });

  test("does not get a goal that was reassigned meanwhile", async ({ company, admin, email }) => {
    const jonas = await company.addPerson("Jonas");
    await ok(admin.patch(`/objectives/${(await listObjectives(admin))[0].id}`, { ownerId: jonas.id }));
    await acceptInvite(server, admin, email);
    expect(await listObjectives(admin)).toMatchObject([{ ownerName: "Jonas" }]);
  });

  test("gets no goals by joining as an observer", async ({ company, admin, email }) => {
    await company.addPerson("Mina", { email, role: "observer" });
    expect(await listObjectives(admin)).toMatchObject([
      { ownerName: admin.name, keyResults: [{ ownerName: admin.name }] },
    ]);
  });

  test("gets no goals by joining another company", async ({ admin, email }) => {
    await (await createCompany(server)).addPerson("Mina", { email });
    expect(await listObjectives(admin)).toMatchObject([{ ownerId: admin.id }]);
  });
});
