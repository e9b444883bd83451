import pg from "pg";

/** SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
/** pg reports a lost connection or a pool timeout as a plain Error. */
const CONNECTION_ERROR_PATTERN =
  /ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|connect ENOENT|Connection terminated|not queryable|timeout exceeded/;

export function isTransientDatabaseError(error: Error & { code?: string }): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? "");
  return CONNECTION_ERROR_PATTERN.test(`${error.code} ${error.message}`);
}

export function isUniqueViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === "23505";
}
