-- Ingest looks up an id for every report, and the collation "C" compares fastest.
CREATE TABLE trackers (
  imei text COLLATE "C" PRIMARY KEY,
  protocol_device_id text COLLATE "C" NOT NULL UNIQUE,
  voice_plan boolean NOT NULL DEFAULT false
);

-- Every IMEI that has had a claim. No foreign key: a row outlives the tracker's registration.
CREATE TABLE claimed_imeis (
  imei text PRIMARY KEY
);

-- One claim on a tracker. A removed device has no imei and no owner, and remains until its data is erased.
CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  imei text COLLATE "C" UNIQUE REFERENCES trackers,
  owner_id uuid REFERENCES users,
  name text NOT NULL,
  sim_number text NOT NULL,
  voice_plan boolean NOT NULL,
  update_interval_sec integer NOT NULL,
  low_battery_pct smallint NOT NULL,
  sos_contacts text[] NOT NULL DEFAULT '{}',
  photo_version uuid,
  claimed_at timestamptz NOT NULL,
  -- True when the tracker had an earlier claim.
  is_reclaimed boolean NOT NULL,
  removed_at timestamptz,
  CHECK ((removed_at IS NULL) = (imei IS NOT NULL) AND (removed_at IS NULL) = (owner_id IS NOT NULL))
);
CREATE INDEX ON devices (owner_id);
CREATE INDEX ON devices (removed_at) WHERE removed_at IS NOT NULL;

CREATE TABLE device_photos (
  device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  jpeg bytea NOT NULL
);

CREATE TABLE memberships (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'manager', 'viewer')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (device_id, user_id)
);
CREATE INDEX ON memberships (user_id);

CREATE TABLE invites (
  code text PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  email text NOT NULL,
  role text NOT NULL CHECK (role IN ('manager', 'viewer')),
  -- The state "expired" is derived from expires_at when an open invite is read.
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'used', 'revoked')),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON invites (device_id);
CREATE INDEX ON invites (email);

CREATE TABLE commands (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders commands that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('setInterval', 'setSosContacts', 'requestFix')),
  value jsonb NOT NULL,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'applied', 'failed')),
  failure_reason text CHECK (failure_reason IN ('timeout', 'rejected', 'superseded')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON commands (device_id, kind, sequence_number);
CREATE UNIQUE INDEX commands_pending_key ON commands (device_id, kind) WHERE state = 'pending';
