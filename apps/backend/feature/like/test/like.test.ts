import { expect, test } from "vitest";

import { ok, outcome } from "../../../test/support/client";
import { createCompany } from "../../../test/support/people";
import { serverForTests } from "../../../test/support/serverForTests";

const server = serverForTests();

async function createItem() {
  const { admin } = await createCompany(server);
  const item = await admin.addItem("progress", "Shipped the checkout");
  return { admin, itemPath: `/items/${item.id}` };
}

test("concurrent likes by one person count once", async () => {
  const { admin, itemPath } = await createItem();
  await Promise.all([ok(admin.put(`${itemPath}/like`)), ok(admin.put(`${itemPath}/like`))]);
  expect((await ok(admin.get(`${itemPath}/likes`))).data).toEqual([{ id: admin.id, name: admin.name }]);
});

test("a like can be removed", async () => {
  const { admin, itemPath } = await createItem();
  await ok(admin.put(`${itemPath}/like`));
  await ok(admin.delete(`${itemPath}/like`));
  expect(await ok(admin.get(itemPath))).toMatchObject({ likeCount: 0, likedByMe: false });
});

test("deleting an item removes its likes permanently", async () => {
  const { admin, itemPath } = await createItem();
  await ok(admin.put(`${itemPath}/like`));
  await ok(admin.delete(itemPath));
  expect((await ok(admin.post(`${itemPath}/restore`))).likeCount).toBe(0);
});

test("a deleted item cannot be liked", async () => {
  const { admin, itemPath } = await createItem();
  await ok(admin.delete(itemPath));
  expect(await outcome(admin.put(`${itemPath}/like`))).toBe("404 not_found");
});
