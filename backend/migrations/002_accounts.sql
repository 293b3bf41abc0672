-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE, -- null unless the user has proved ownership of an address
  created_at timestamptz NOT NULL
);

CREATE TABLE identities (
  provider text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX identities_user_index ON identities (user_id);

CREATE TABLE tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX tokens_user_index ON tokens (user_id);
CREATE INDEX tokens_expiry_index ON tokens (expires_at);

CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempts_left integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- The columns are defined by rate-limiter-flexible; `expire` is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  skin_type smallint NOT NULL,
  everyday_spf smallint NOT NULL,
  quiet_start text NOT NULL,
  quiet_end text NOT NULL,
  uv_alert_threshold smallint NOT NULL,
  reminders_on boolean NOT NULL,
  uv_alerts_on boolean NOT NULL,
  onboarded_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);

-- Devices generate the ids, so an id is unique only within its account.
CREATE TABLE sunscreens (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  spf smallint NOT NULL,
  water_resistance smallint NOT NULL,
  default_activity text NOT NULL,
  deleted boolean NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  is_granted boolean NOT NULL DEFAULT false,
  trial_expires_at timestamptz
);

-- Down Migration
DROP TABLE entitlements, sunscreens, profiles, rate_limits, sign_in_codes, tokens, identities, users;
