import type { AccountTables } from "../accounts/tables";
import type { AlertTables } from "../alerts/tables";
import type { CommandTables } from "../commands/tables";
import type { DeviceTables } from "../devices/tables";
import type { FenceTables } from "../fences/tables";
import type { IngestTables } from "../ingest/tables";
import type { ExportTables } from "../exports/tables";
import type { MailTables } from "../mail/tables";
import type { PushTables } from "../push/tables";
import type { RateLimitTables } from "../rateLimits/tables";
import type { RetentionTables } from "../retention/tables";
import type { SharingTables } from "../sharing/tables";

/** Row types of all tables, in camelCase. CamelCasePlugin maps them to the snake_case names of the migrations. */
export type Tables = AccountTables &
  AlertTables &
  CommandTables &
  DeviceTables &
  FenceTables &
  IngestTables &
  ExportTables &
  MailTables &
  PushTables &
  RateLimitTables &
  RetentionTables &
  SharingTables;
