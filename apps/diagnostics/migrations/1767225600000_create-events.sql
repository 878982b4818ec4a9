-- Up Migration
CREATE TABLE events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  format_version smallint NOT NULL,
  received_at timestamptz NOT NULL,
  distinct_id text NOT NULL,
  platform text NOT NULL,
  app_version text NOT NULL,
  name text NOT NULL,
  props jsonb NOT NULL
);

CREATE INDEX events_received_at_index ON events (received_at);

-- Down Migration
DROP TABLE events;
