import { expect, test } from "vitest";

import { readAddressList } from "../addressList";

const MINA = { email: "mina@x.test", name: "Mina Okafor" };
const LEA = { email: "lea@x.test" };

test.each([
  ["MINA@x.test, lea@x.test\r\n\n", [{ email: MINA.email }, LEA]],
  ['"Mina Okafor" <mina@x.test>, <lea@x.test>', [MINA, LEA]],
  ["Mina Okafor <mina@x.test>; lea@x.test;", [MINA, LEA]],
  ["Mina\tOkafor\tmina@x.test\nlea@x.test", [MINA, LEA]],
  ["mina@x.test\tMina Okafor\nlea@x.test\t", [MINA, LEA]],
])("reads %j", (text, people) => {
  expect(readAddressList(text)).toEqual({ people, unreadable: [] });
});

test("names whatever is not an address, and drops nothing silently", () => {
  expect(readAddressList("mina@x\nlea@x.test, omar\ntomas.x.test")).toEqual({
    people: [LEA],
    unreadable: ["mina@x", "omar", "tomas.x.test"],
  });
});
