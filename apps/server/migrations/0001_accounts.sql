-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- The greatest sync_cursor among the user's rows, in milliseconds since the Unix epoch.
  sync_cursor bigint NOT NULL DEFAULT 0,
  -- Rows in all synced tables, tombstones included.
  row_count integer NOT NULL DEFAULT 0
);

CREATE TABLE tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  scope text NOT NULL CHECK (scope IN ('session', 'subscription_page')),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON tokens (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hmac bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE rate_limit_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  key_hash bigint NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_events (key_hash, expires_at);

CREATE TABLE subscriptions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- The payment provider's id for this user.
  customer_id text NOT NULL UNIQUE,
  plan text,
  expires_at timestamptz,
  will_renew boolean NOT NULL DEFAULT false,
  CHECK ((plan IS NULL) = (expires_at IS NULL))
);

CREATE TABLE media_files (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  photo_id uuid NOT NULL,
  byte_count bigint NOT NULL,
  PRIMARY KEY (user_id, photo_id)
);
