CREATE TABLE export_links (
  token_hash bytea PRIMARY KEY,
  device_id uuid NOT NULL,
  user_id uuid NOT NULL,
  from_ts timestamptz NOT NULL,
  to_ts timestamptz NOT NULL,
  format text NOT NULL CHECK (format IN ('gpx', 'csv')),
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (device_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON export_links (device_id, user_id);

-- The newest cumulativeStepCount that the purge removed: the value that the oldest remaining one is compared with.
CREATE TABLE step_baselines (
  device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  ts timestamptz NOT NULL,
  value double precision NOT NULL
);

-- Has exactly one row.
CREATE TABLE purge_schedule (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  due_at timestamptz NOT NULL
);
INSERT INTO purge_schedule (due_at) VALUES ('epoch');
