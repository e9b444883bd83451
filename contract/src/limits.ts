import { DAY_MS, MINUTE_MS } from "./time";

export const MAX_DEVICES_PER_USER = 50;
export const MAX_FENCES_PER_DEVICE = 100;
export const MAX_MEMBERS_PER_DEVICE = 50;
export const MAX_OPEN_INVITES_PER_DEVICE = 50;
export const MAX_SOS_CONTACTS = 3;

export const MAX_NAME_LENGTH = 60;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

export const MIN_FENCE_RADIUS_M = 50;
export const MAX_FENCE_RADIUS_M = 5000;
/** Fences ignore a fix whose accuracyM exceeds this value. */
export const MAX_FENCE_ACCURACY_M = 500;

export const UPDATE_INTERVALS_SEC = [10, 30, 60, 300, 900, 3600] as const;
export const DEFAULT_UPDATE_INTERVAL_SEC = 60;
export const MIN_LOW_BATTERY_PCT = 5;
export const MAX_LOW_BATTERY_PCT = 50;
export const DEFAULT_LOW_BATTERY_PCT = 20;

export const RETENTION_DAYS = 90;
export const RETENTION_MS = RETENTION_DAYS * DAY_MS;
/** A stored report can be dated this far ahead of its arrival. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
export const COMMAND_TIMEOUT_MS = 10 * MINUTE_MS;
export const INVITE_LIFETIME_MS = 7 * DAY_MS;
export const MAX_HISTORY_FIXES = 2000;

export const MAX_JSON_BODY_BYTES = 1024 * 1024;
export const MAX_REPORTS_PER_REQUEST = 1000;
export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 110_000_000;
export const STORED_PHOTO_SIZE_PX = 512;
