-- Up Migration

-- Rows arrive in any order, so there is no foreign key between synced tables.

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

CREATE TABLE lookup_items (
  LIKE synced_row INCLUDING ALL,
  kind text NOT NULL,
  label text NOT NULL,
  sort_index bigint NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE pets (
  LIKE synced_row INCLUDING ALL,
  name text NOT NULL,
  species_id uuid NOT NULL,
  breed text,
  sex text NOT NULL,
  birth_date date,
  birth_date_estimated boolean NOT NULL,
  neutered boolean NOT NULL,
  microchip text,
  notes text,
  medical_alerts text,
  vet_contact text,
  care_instructions text,
  photo_id uuid,
  avatar text,
  group_id uuid,
  sort_index bigint NOT NULL,
  archived_on date,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE events (
  LIKE synced_row INCLUDING ALL,
  pet_id uuid NOT NULL,
  date date NOT NULL,
  type_id uuid NOT NULL,
  details text,
  cost numeric(11, 2),
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE appointments (
  LIKE synced_row INCLUDING ALL,
  pet_id uuid NOT NULL,
  start timestamp NOT NULL,
  type_id uuid NOT NULL,
  details text,
  cost numeric(11, 2),
  reminder_offset_min integer,
  duration_min integer NOT NULL,
  location text,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE health_entries (
  LIKE synced_row INCLUDING ALL,
  pet_id uuid NOT NULL,
  start timestamp NOT NULL,
  type_id uuid NOT NULL,
  details text,
  cost numeric(11, 2),
  reminder_offset_min integer,
  "end" date,
  repeat text NOT NULL,
  repeat_interval integer NOT NULL,
  additional_times text[] NOT NULL,
  recurrence_start timestamp NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE health_logs (
  LIKE synced_row INCLUDING ALL,
  pet_id uuid NOT NULL,
  health_entry_id uuid NOT NULL,
  occurrence_start timestamp NOT NULL,
  status text NOT NULL,
  completed_local_date_time timestamp,
  notes text,
  cost numeric(11, 2),
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE training_entries (
  LIKE synced_row INCLUDING ALL,
  pet_id uuid NOT NULL,
  date date NOT NULL,
  type text NOT NULL,
  rating integer,
  score numeric(15, 6),
  comments text,
  cost numeric(11, 2),
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE weights (
  LIKE synced_row INCLUDING ALL,
  pet_id uuid NOT NULL,
  date date NOT NULL,
  value_kg numeric(10, 6) NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);

CREATE TABLE photos (
  LIKE synced_row INCLUDING ALL,
  pet_id uuid NOT NULL,
  remote_key text,
  caption text,
  taken_at timestamptz NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users ON DELETE CASCADE
);

DROP TABLE synced_row;
