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
  ack_at timestamptz
);
CREATE INDEX ON alerts (device_id, ts);
