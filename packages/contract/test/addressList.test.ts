import { expect, test } from "vitest";

import { addressListSchema } from "../addressList";

const MINA = { email: "mina@x.test", name: "Mina Okafor" };
const LEA = { email: "lea@x.test" };

test.each([
  ["MINA@x.test, lea@x.test\r\n\n", [{ email: MINA.email }, LEA]],
  ['"Mina Okafor" <mina@x.test>, <lea@x.test>', [MINA, LEA]],
  ["Mina Okafor <mina@x.test>; lea@x.test;", [MINA, LEA]],
  ["Mina\tOkafor\tmina@x.test\nlea@x.test", [MINA, LEA]],
  ["mina@x.test\tMina Okafor\nlea@x.test\t", [MINA, LEA]],
])("reads %j", (text, people) => {
  expect(addressListSchema.parse(text)).toEqual(people);
});

test("names whatever is not an address, and drops nothing silently", () => {
  const { error } = addressListSchema.safeParse("mina@x\nlea@x.test, omar\ntomas.x.test");
  expect(error.issues).toMatchObject([{ message: "Not an address: mina@x, omar, tomas.x.test" }]);
});
