-- Up Migration

-- Devices migrate their copies independently, so only the last block changes a timestamp, and it
-- delivers those rows again.

-- Names the account's current state. It starts with sync_cursor, so that checkpoints sort as text.
ALTER TABLE users ADD checkpoint text NOT NULL DEFAULT '0';
UPDATE users SET checkpoint = lpad(sync_cursor::text, 15, '0');

CREATE TABLE superseded_checkpoints (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  checkpoint text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, checkpoint)
);

-- A token without a user belongs to a deleted account.
ALTER TABLE tokens
  ALTER user_id DROP NOT NULL,
  DROP CONSTRAINT tokens_user_id_fkey,
  ADD FOREIGN KEY (user_id) REFERENCES users ON DELETE SET NULL;

ALTER TABLE tokens ADD last_deletion json;

-- However a session ends, the waiting pulls of its user authenticate again.
CREATE FUNCTION notify_token_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('account_changes', OLD.user_id::text);
  RETURN NULL;
END
$$;
CREATE TRIGGER token_ended AFTER DELETE OR UPDATE OF user_id ON tokens
  FOR EACH ROW EXECUTE FUNCTION notify_token_user();

ALTER TABLE subscriptions ADD pending_payment text CHECK (pending_payment IN ('processing', 'overdue'));

ALTER TABLE media_files RENAME photo_id TO row_id;

ALTER TABLE pets ADD archived_time text, ADD weight_unit text;

ALTER TABLE events ALTER cost TYPE numeric(12, 3), ADD reimbursed_amount numeric(12, 3);
ALTER TABLE appointments ALTER cost TYPE numeric(12, 3), ADD reimbursed_amount numeric(12, 3);
ALTER TABLE training_entries ALTER cost TYPE numeric(12, 3), ADD reimbursed_amount numeric(12, 3);

ALTER TABLE health_entries
  ALTER cost TYPE numeric(12, 3),
  ADD reimbursed_amount numeric(12, 3),
  ADD weekdays json,
  ADD min_interval_hours integer,
  ADD dose_unit text,
  ADD dose_amounts json,
  ADD has_follow_up boolean NOT NULL DEFAULT true,
  ADD tracked_from timestamp,
  ADD supply_amount numeric(12, 6),
  ADD supply_counted_at timestamptz;

ALTER TABLE health_logs
  ALTER occurrence_start DROP NOT NULL,
  ALTER cost TYPE numeric(12, 3),
  ADD reimbursed_amount numeric(12, 3),
  ADD completed_at timestamptz,
  ADD amount numeric(12, 6),
  ADD dose_unit text,
  ADD caregiver_name text;

-- A template for the columns and indexes that every synced table has.
CREATE TABLE synced_row (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  sync_cursor bigint NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  field_updated_at json,
  deleted boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON synced_row (user_id, sync_cursor);

CREATE TABLE household_settings (
  LIKE synced_row INCLUDING ALL,
  time_zone text,
  currency text
);

CREATE TABLE schedule_phases (
  LIKE synced_row INCLUDING ALL,
  pet_id uuid NOT NULL,
  health_entry_id uuid NOT NULL,
  kind text NOT NULL,
  effective_from timestamp NOT NULL,
  first_dose timestamp NOT NULL,
  details text,
  start timestamp NOT NULL,
  recurrence_start timestamp,
  "end" date,
  repeat text NOT NULL,
  repeat_interval integer NOT NULL,
  additional_times text[] NOT NULL,
  weekdays json,
  min_interval_hours integer,
  dose_unit text,
  dose_amounts json
);

CREATE TABLE observations (
  LIKE synced_row INCLUDING ALL,
  pet_id uuid NOT NULL,
  type_id uuid NOT NULL,
  start timestamp NOT NULL,
  value numeric(15, 6),
  unit text,
  duration_sec integer,
  notes text
);

CREATE TABLE attachments (
  LIKE synced_row INCLUDING ALL,
  pet_id uuid NOT NULL,
  record_table text,
  record_id uuid,
  title text NOT NULL,
  date date NOT NULL,
  media_type text NOT NULL,
  remote_key text
);

DROP TABLE synced_row;

CREATE TABLE synced_tables AS
  SELECT unnest(ARRAY[
    'household_settings', 'lookup_items', 'pets', 'events', 'appointments', 'health_entries',
    'schedule_phases', 'health_logs', 'training_entries', 'weights', 'photos', 'observations',
    'attachments'
  ]);

-- A synced table has a trigger on users and no foreign key, whose check of each row would take a
-- quarter of a write's time. The statement that writes rows locks their user, and needs it to exist.
CREATE FUNCTION delete_user_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('DELETE FROM %I.%I WHERE user_id = $1', TG_TABLE_SCHEMA, TG_ARGV[0]) USING OLD.id;
  RETURN NULL;
END
$$;

DO $migration$
DECLARE
  synced_table text;
BEGIN
  FOR synced_table IN TABLE synced_tables LOOP
    EXECUTE format($statements$
      ALTER TABLE %1$s DROP CONSTRAINT IF EXISTS %1$s_user_id_fkey;
      CREATE TRIGGER delete_%1$s AFTER DELETE ON users
        FOR EACH ROW EXECUTE FUNCTION delete_user_rows(%1$L);
    $statements$, synced_table);
  END LOOP;
END
$migration$;

-- Existing tombstones get the blank values of `eraseIfDeleted`.

UPDATE pets SET
  name = '-', species_id = '00000000-0000-0000-0000-000000000000', breed = NULL, sex = 'unknown',
  birth_date = NULL, birth_date_estimated = false, neutered = false, microchip = NULL, notes = NULL,
  medical_alerts = NULL, vet_contact = NULL, care_instructions = NULL, photo_id = NULL,
  avatar = NULL, group_id = NULL, sort_index = 0, archived_on = NULL
WHERE deleted;

UPDATE events SET
  date = '1970-01-01', type_id = '00000000-0000-0000-0000-000000000000', details = NULL, cost = NULL
WHERE deleted;

UPDATE appointments SET
  start = '1970-01-01', type_id = '00000000-0000-0000-0000-000000000000', details = NULL,
  cost = NULL, reminder_offset_min = NULL, duration_min = 0, location = NULL
WHERE deleted;

UPDATE health_entries SET
  start = '1970-01-01', type_id = '00000000-0000-0000-0000-000000000000', details = NULL,
  cost = NULL, reminder_offset_min = NULL, "end" = NULL, repeat = 'none', repeat_interval = 1,
  additional_times = '{}', recurrence_start = '1970-01-01'
WHERE deleted;

UPDATE health_logs SET
  occurrence_start = '1970-01-01', status = 'done', completed_local_date_time = NULL, notes = NULL,
  cost = NULL
WHERE deleted;

UPDATE training_entries SET
  date = '1970-01-01', type = '-', rating = NULL, score = NULL, comments = NULL, cost = NULL
WHERE deleted;

UPDATE weights SET date = '1970-01-01', value_kg = 0.000001 WHERE deleted;

UPDATE photos SET remote_key = NULL, caption = NULL, taken_at = 'epoch' WHERE deleted;

-- The edits of a row whose future timestamps the server has replaced. See `clampRow`.
CREATE TABLE clamped_edits (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  row_id uuid NOT NULL,
  edit_keys json NOT NULL,
  PRIMARY KEY (user_id, row_id)
);

-- A stored timestamp that is over a day ahead becomes the time at which its row was written. The row
-- gets a new cursor, so devices receive the correction as they would any other change.
DO $migration$
DECLARE
  synced_table text;
BEGIN
  FOR synced_table IN TABLE synced_tables LOOP
    EXECUTE format($statement$
      WITH future AS (
        SELECT user_id, stored.id, field_updated_at AS timestamps,
          date_trunc('milliseconds', least(to_timestamp(stored.sync_cursor / 1000.0), now())) AS written_at,
          users.sync_cursor + row_number() OVER (PARTITION BY user_id) AS next_cursor
        FROM %1$I AS stored JOIN users ON users.id = user_id
        WHERE greatest(stored.created_at, updated_at) > $1
          OR EXISTS (SELECT FROM json_each_text(field_updated_at) WHERE value::timestamptz > $1)
      ), recorded AS (
        INSERT INTO clamped_edits
        SELECT user_id, id, json_agg(key || ' ' || value)
        FROM future, json_each_text(timestamps) WHERE value::timestamptz > $1 GROUP BY user_id, id
        ON CONFLICT DO NOTHING
      ), clamped AS (
        UPDATE %1$I AS stored SET
          sync_cursor = next_cursor,
          created_at = CASE WHEN created_at > $1 THEN written_at ELSE created_at END,
          updated_at = CASE WHEN updated_at > $1 THEN written_at ELSE updated_at + interval '1 ms' END,
          field_updated_at = coalesce((
            SELECT json_object_agg(key, CASE
              WHEN value::timestamptz <= $1 THEN value
              ELSE to_char(written_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
            END)
            FROM json_each_text(timestamps)
          ), timestamps)
        FROM future WHERE (stored.user_id, stored.id) = (future.user_id, future.id)
      )
      UPDATE users SET sync_cursor = latest.next_cursor
      FROM (SELECT user_id, max(next_cursor) AS next_cursor FROM future GROUP BY user_id) AS latest
      WHERE users.id = latest.user_id
    $statement$, synced_table) USING now() + interval '24 hours';
  END LOOP;
END
$migration$;

DROP TABLE synced_tables;
