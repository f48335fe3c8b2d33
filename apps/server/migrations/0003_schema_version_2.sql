-- Up Migration

-- No statement changes a timestamp or a cursor, since devices migrate their copies independently.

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
  currency text,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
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
  dose_amounts json,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE observations (
  LIKE synced_row INCLUDING ALL,
  pet_id uuid NOT NULL,
  type_id uuid NOT NULL,
  start timestamp NOT NULL,
  value numeric(15, 6),
  unit text,
  duration_sec integer,
  notes text,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE attachments (
  LIKE synced_row INCLUDING ALL,
  pet_id uuid NOT NULL,
  record_table text,
  record_id uuid,
  title text NOT NULL,
  date date NOT NULL,
  media_type text NOT NULL,
  remote_key text,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);

DROP TABLE synced_row;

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

UPDATE weights SET date = '1970-01-01', value_kg = 1 WHERE deleted;

UPDATE photos SET remote_key = NULL, caption = NULL, taken_at = 'epoch' WHERE deleted;
