CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  -- Alert types whose alertPrefs value is false; every other type is pushed.
  muted_alert_types text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  push_token text UNIQUE,
  push_platform text CHECK (push_platform IN ('ios', 'android')),
  -- The app last reported that notifications are denied. The session still receives pushes.
  is_push_denied boolean NOT NULL DEFAULT false,
  CHECK ((push_token IS NULL) = (push_platform IS NULL))
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE reset_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash bytea NOT NULL,
  attempt_count smallint NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The outbox. A message is composed when it is sent, so that no row contains a reset code.
CREATE TABLE queued_mails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('passwordReset', 'accessEnded')),
  recipient text NOT NULL,
  device_name text,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  CHECK ((kind = 'accessEnded') = (device_name IS NOT NULL))
);
CREATE INDEX ON queued_mails (next_attempt_at);

-- One row per counted attempt. It counts until expires_at, which makes the window a sliding one.
CREATE TABLE rate_limit_attempts (
  key_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_attempts (key_hash, expires_at);
