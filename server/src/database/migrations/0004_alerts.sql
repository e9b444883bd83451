CREATE TABLE fences (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  name text NOT NULL,
  center_lat double precision NOT NULL,
  center_lng double precision NOT NULL,
  radius_m integer NOT NULL,
  alerts_on boolean NOT NULL,
  enter_alerts_on boolean NOT NULL,
  last_inside boolean NOT NULL,
  -- True from a fix outside the fence until a fix that qualifies as an arrival.
  is_enter_armed boolean NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON fences (device_id);

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders alerts that have the same ts.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  type text NOT NULL,
  ts timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  lat double precision,
  lng double precision,
  accuracy_m real,
  position_ts timestamptz,
  -- No foreign key: an alert keeps fence_id and fence_name after the fence is deleted.
  fence_id uuid,
  fence_name text,
  battery_pct smallint,
  last_seen_at timestamptz,
  ack_by uuid REFERENCES users ON DELETE SET NULL,
  ack_at timestamptz,
  -- Server time of the insert; the origin of the repeat schedule.
  created_at timestamptz NOT NULL DEFAULT now(),
  next_repeat_at timestamptz
);
CREATE INDEX ON alerts (device_id, ts, sequence_number);
CREATE INDEX alerts_pinned_idx ON alerts (device_id, ts, sequence_number) WHERE ack_at IS NULL AND type IN ('sos', 'fall');
CREATE INDEX ON alerts (next_repeat_at) WHERE next_repeat_at IS NOT NULL;
CREATE INDEX ON alerts (ack_by) WHERE ack_by IS NOT NULL;

-- One unsent push to one session. Deleting its session, membership or alert cancels it.
CREATE TABLE push_deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL,
  -- An alert type, 'acknowledgement' or 'test'. A test has no alert_id and no device_id.
  type text NOT NULL,
  alert_id uuid REFERENCES alerts ON DELETE CASCADE,
  device_id uuid,
  is_emergency boolean NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  -- During an attempt, the end of its lease.
  next_attempt_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (device_id, user_id) REFERENCES memberships ON DELETE CASCADE,
  UNIQUE (alert_id, session_id)
);
CREATE INDEX ON push_deliveries (is_emergency, next_attempt_at);
CREATE INDEX ON push_deliveries (session_id);
CREATE INDEX ON push_deliveries (device_id, user_id);

-- Periods in which one server was running and could reach the database.
CREATE TABLE uptime_periods (
  id uuid PRIMARY KEY,
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL
);
