import { expect, test } from "vitest";
import { isTransientDatabaseError } from "./errors";

test.each([
  ["connect EHOSTUNREACH 10.0.0.2:5432", true],
  ["getaddrinfo EAI_AGAIN database", true],
  ["connect ENOENT /var/run/postgresql/.s.PGSQL.5432", true],
  ["ENOENT: no such file or directory", false],
])("isTransientDatabaseError(%j) is %s", (message, expected) => {
  expect(isTransientDatabaseError(new Error(message))).toBe(expected);
});
