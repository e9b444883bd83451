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
  CHECK ((push_token IS NULL) = (push_platform IS NULL))
);
CREATE INDEX ON sessions (user_id);
