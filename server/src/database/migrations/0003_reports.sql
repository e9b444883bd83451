-- The values that reports change. This row is also the device's lock: a transaction that writes the device's
-- fences, commands, alerts or memberships locks it first. The low fillfactor keeps updates heap-only.
CREATE TABLE device_states (
  device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  last_seen_at timestamptz,
  fix_ts timestamptz,
  fix_lat double precision,
  fix_lng double precision,
  fix_accuracy_m real,
  fix_speed_kmh real,
  fix_source text,
  -- The newest fix with accuracy_m <= 500.
  usable_fix_ts timestamptz,
  usable_fix_lat double precision,
  usable_fix_lng double precision,
  usable_fix_accuracy_m real,
  battery_ts timestamptz,
  battery_pct smallint,
  is_low_battery_armed boolean NOT NULL DEFAULT true,
  -- Set by every report and cleared when a reportTimeout alert is raised.
  is_report_timeout_armed boolean NOT NULL DEFAULT false,
  firmware_ts timestamptz,
  firmware text
) WITH (fillfactor = 40);

CREATE TABLE fixes (
  device_id uuid NOT NULL,
  ts timestamptz NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m real NOT NULL,
  speed_kmh real,
  source text NOT NULL,
  PRIMARY KEY (device_id, ts)
) PARTITION BY RANGE (ts);

-- The first, last, northmost, southmost, eastmost and westmost fix of the 15 minutes that start at ts.
-- ingest/packedFixes.ts defines the format of packed_fixes.
CREATE TABLE fix_rollups (
  device_id uuid NOT NULL,
  ts timestamptz NOT NULL,
  packed_fixes bytea NOT NULL,
  PRIMARY KEY (device_id, ts)
) PARTITION BY RANGE (ts);

CREATE TABLE health_readings (
  device_id uuid NOT NULL,
  ts timestamptz NOT NULL,
  kind text COLLATE "C" NOT NULL CHECK (kind IN ('stepDelta', 'cumulativeStepCount', 'heartRate')),
  value double precision NOT NULL,
  -- Devices' rows interleave, so a scan that needs the table reads one page per row.
  PRIMARY KEY (device_id, kind, ts) INCLUDE (value)
) PARTITION BY RANGE (ts);

-- One row per change of the battery level; the input of the discharge estimate.
CREATE TABLE battery_readings (
  device_id uuid NOT NULL,
  ts timestamptz NOT NULL,
  battery_pct smallint NOT NULL,
  PRIMARY KEY (device_id, ts)
) PARTITION BY RANGE (ts);

-- One row per arrival of an alarm, duplicates included; the input of alarm de-duplication.
CREATE TABLE alarm_receipts (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  alarm text NOT NULL,
  -- The report's ts before correction, in milliseconds since the epoch; null if it had none.
  reported_ts_ms double precision,
  received_at timestamptz NOT NULL,
  UNIQUE NULLS NOT DISTINCT (device_id, alarm, reported_ts_ms, received_at)
);
