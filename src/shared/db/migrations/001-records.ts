const countIn = `
  INSERT INTO space_tallies VALUES (
    coalesce(new.space_id, ''), new.outcome, 1,
    coalesce(new.value_cents, 0), new.value_cents IS NOT NULL, new.created_ms
  ) ON CONFLICT DO UPDATE SET
    items = items + 1, cents = cents + excluded.cents, valued = valued + excluded.valued,
    last_used_ms = max(last_used_ms, excluded.last_used_ms);
  INSERT INTO day_tallies VALUES (new.day, 1) ON CONFLICT DO UPDATE SET items = items + 1;`;

const oldTally = `space_id = coalesce(old.space_id, '') AND outcome = old.outcome`;
const countOut = `
  UPDATE space_tallies SET
    items = items - 1, cents = cents - coalesce(old.value_cents, 0),
    valued = valued - (old.value_cents IS NOT NULL)
  WHERE ${oldTally};
  DELETE FROM space_tallies WHERE ${oldTally} AND items = 0;
  UPDATE day_tallies SET items = items - 1 WHERE day = old.day;
  DELETE FROM day_tallies WHERE day = old.day AND items = 0;`;

export const createRecords = `
CREATE TABLE spaces (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  sort_order INTEGER NOT NULL,
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  created_at TEXT NOT NULL,
  name_key TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX spaces_by_name ON spaces (name_key) WHERE archived = 0;

CREATE TABLE focuses (
  id TEXT PRIMARY KEY,
  space_id TEXT NOT NULL REFERENCES spaces (id) ON DELETE CASCADE,
  target_count INTEGER CHECK (target_count BETWEEN 1 AND 999),
  started_at TEXT NOT NULL,
  ended_at TEXT,
  state TEXT NOT NULL CHECK (state IN ('active', 'ended')),
  CHECK ((state = 'active') = (ended_at IS NULL))
) STRICT;
CREATE UNIQUE INDEX one_active_focus ON focuses (state) WHERE state = 'active';

CREATE TABLE entries (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  outcome TEXT NOT NULL
    CHECK (outcome IN ('donate', 'sell', 'recycle', 'trash', 'relocate', 'use_up')),
  space_id TEXT REFERENCES spaces (id),
  photo_path TEXT,
  note TEXT NOT NULL CHECK (length(note) <= 500),
  value_cents INTEGER CHECK (value_cents BETWEEN 0 AND 100000000),
  logged_at TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  focus_id TEXT REFERENCES focuses (id) ON DELETE SET NULL,
  day TEXT NOT NULL CHECK (day = substr(logged_at, 1, 10)),
  logged_ms INTEGER NOT NULL,
  created_ms INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  CHECK (value_cents IS NULL OR outcome IN ('donate', 'sell'))
) STRICT;
-- Both are in Journal order and cover every filter and count, so neither reads the table.
CREATE INDEX entries_by_time
  ON entries (day, logged_ms, created_ms, seq, outcome, space_id, value_cents, search_text);
CREATE INDEX entries_by_space
  ON entries (space_id, day, logged_ms, created_ms, seq, outcome, value_cents, search_text);
CREATE INDEX entries_by_focus ON entries (focus_id) WHERE focus_id IS NOT NULL;
CREATE INDEX entries_by_photo ON entries (photo_path) WHERE photo_path IS NOT NULL;

CREATE TABLE tasks (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  entry_id TEXT NOT NULL UNIQUE REFERENCES entries (id) ON DELETE CASCADE,
  next_step TEXT NOT NULL CHECK (length(next_step) <= 120),
  status TEXT NOT NULL CHECK (status IN ('todo', 'completed')),
  created_at TEXT NOT NULL,
  completed_at TEXT,
  status_since INTEGER AS (round(unixepoch(coalesce(completed_at, created_at), 'subsec') * 1000)),
  CHECK ((status = 'todo') = (completed_at IS NULL))
) STRICT;
CREATE INDEX tasks_by_status ON tasks (status, status_since);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  currency_symbol TEXT NOT NULL DEFAULT '$' CHECK (length(currency_symbol) BETWEEN 1 AND 3),
  week_start TEXT NOT NULL DEFAULT 'mon' CHECK (week_start IN ('mon', 'sun')),
  reminder_time TEXT CHECK (reminder_time GLOB '[0-2][0-9]:[0-5][0-9]'),
  schema_version INTEGER NOT NULL,
  journal_view TEXT NOT NULL DEFAULT 'day' CHECK (journal_view IN ('day', 'space')),
  last_export_at TEXT,
  reminder_refused_at TEXT
) STRICT;
INSERT INTO settings (id, schema_version) VALUES (1, 1);

-- An unsaved Log form: one for a new entry (no entry_id) and one for each edited entry.
CREATE TABLE drafts (
  entry_id TEXT REFERENCES entries (id) ON DELETE CASCADE,
  fields TEXT NOT NULL,
  photo_path TEXT
) STRICT;
CREATE UNIQUE INDEX one_draft_each ON drafts (coalesce(entry_id, ''));

-- Running totals, so that all-time figures and the streak cost the same at any size.
-- "No space" is the empty space_id.
CREATE TABLE space_tallies (
  space_id TEXT NOT NULL,
  outcome TEXT NOT NULL,
  items INTEGER NOT NULL,
  cents INTEGER NOT NULL,
  valued INTEGER NOT NULL,
  last_used_ms INTEGER NOT NULL,
  PRIMARY KEY (space_id, outcome)
) STRICT, WITHOUT ROWID;
CREATE TABLE day_tallies (day TEXT PRIMARY KEY, items INTEGER NOT NULL) STRICT, WITHOUT ROWID;

CREATE TRIGGER tally_insert AFTER INSERT ON entries BEGIN ${countIn} END;
CREATE TRIGGER tally_delete AFTER DELETE ON entries BEGIN ${countOut} END;
CREATE TRIGGER tally_update AFTER UPDATE OF space_id, outcome, value_cents, day ON entries
  BEGIN ${countOut} ${countIn} END;
`;
