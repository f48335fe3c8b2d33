-- Up Migration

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
  FOR synced_table IN
    SELECT table_name FROM information_schema.columns
    WHERE table_schema = current_schema() AND column_name = 'field_updated_at'
  LOOP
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
