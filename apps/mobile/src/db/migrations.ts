/**
 * Append only: a released migration never changes, and its number is its place in the list.
 * `device` tables hold what must stay out of sync and of device backups. They live in a file of
 * their own, which a restored phone lacks, so each file keeps its own version.
 */
export type Migration = { journal: string; device: (schema: string) => string };

// `revision` numbers the local write that still has to reach the cloud; null came from there.
const STAMP = `
  id TEXT NOT NULL PRIMARY KEY,
  updatedAt INTEGER NOT NULL,
  deviceId TEXT NOT NULL,
  deleted INTEGER NOT NULL,
  revision INTEGER`;

const ENTRY = `${STAMP},
  date TEXT NOT NULL,
  promptId TEXT NOT NULL,
  type TEXT NOT NULL,
  value TEXT NOT NULL,
  question TEXT,
  source TEXT NOT NULL`;

const TRACK_OPEN_TODO = `BEGIN
  DELETE FROM open_todos WHERE originId = NEW.originId;
  INSERT INTO open_todos
    SELECT originId FROM (
      SELECT * FROM checklist_items WHERE originId = NEW.originId ORDER BY date DESC LIMIT 1
    ) WHERE NOT done AND NOT deleted AND NOT standing;
END`;

const FORGET_SEARCH_TEXT = `BEGIN
  INSERT INTO search_days VALUES (CAST(julianday(NEW.date) - 2440587.5 AS INTEGER), NULL)
    ON CONFLICT DO UPDATE SET text = NULL WHERE text IS NOT NULL;
END`;

const firstSchema: Migration = {
  journal: `
    CREATE TABLE journal_state (revision INTEGER NOT NULL);
    INSERT INTO journal_state VALUES (0);

    CREATE TABLE prompts (${STAMP},
      session TEXT NOT NULL,
      type TEXT NOT NULL,
      label TEXT NOT NULL,
      removed INTEGER NOT NULL,
      options TEXT NOT NULL,
      sliderMin TEXT NOT NULL,
      sliderMax TEXT NOT NULL,
      sliderStep TEXT NOT NULL,
      unit TEXT,
      goal TEXT NOT NULL,
      healthSource TEXT,
      repeat TEXT NOT NULL,
      pastRepeats TEXT NOT NULL,
      removedPeriods TEXT NOT NULL,
      createdAt INTEGER NOT NULL
    );

    CREATE TABLE prompt_orders (${STAMP}, session TEXT NOT NULL, promptIds TEXT NOT NULL);

    CREATE TABLE entries (${ENTRY});
    CREATE INDEX entries_by_date ON entries (date, deleted);
    CREATE INDEX entries_by_prompt ON entries (promptId, date);
    -- Numbers and ticks, so that years of them are read without the text that lies between.
    CREATE INDEX entries_with_number ON entries (promptId, type, date, value)
      WHERE value GLOB '[-0-9tf]*' AND deleted = 0;
    CREATE INDEX entries_with_photo ON entries (value) WHERE type = 'photo';
    CREATE INDEX entries_by_revision ON entries (revision) WHERE revision IS NOT NULL;

    CREATE TABLE checklist_items (${STAMP},
      promptId TEXT NOT NULL,
      date TEXT NOT NULL,
      text TEXT NOT NULL,
      done INTEGER NOT NULL,
      "order" INTEGER NOT NULL,
      carriedFrom TEXT,
      originId TEXT NOT NULL,
      untouched INTEGER NOT NULL,
      standing INTEGER NOT NULL
    );
    CREATE INDEX items_by_date ON checklist_items (date);
    CREATE INDEX items_written ON checklist_items (date) WHERE NOT deleted AND NOT untouched;
    CREATE INDEX items_by_origin ON checklist_items (originId, date);
    CREATE INDEX items_touched ON checklist_items (originId, date) WHERE NOT untouched;
    CREATE INDEX items_by_revision ON checklist_items (revision) WHERE revision IS NOT NULL;

    -- The to-dos whose last row is open, so that carrying never reads the whole past.
    CREATE TABLE open_todos (originId TEXT PRIMARY KEY) WITHOUT ROWID;
    CREATE TRIGGER item_added AFTER INSERT ON checklist_items ${TRACK_OPEN_TODO};
    CREATE TRIGGER item_changed AFTER UPDATE OF done, deleted ON checklist_items ${TRACK_OPEN_TODO};

    -- Each day's text, folded for search. A change only empties it; search fills it in again.
    CREATE TABLE search_days (day INTEGER PRIMARY KEY, text TEXT);
    CREATE INDEX search_days_emptied ON search_days (day) WHERE text IS NULL;
    CREATE TRIGGER text_added AFTER INSERT ON entries
      WHEN NEW.value GLOB '"*' ${FORGET_SEARCH_TEXT};
    CREATE TRIGGER text_changed AFTER UPDATE OF value, question ON entries
      WHEN NEW.value GLOB '"*' OR OLD.value GLOB '"*' ${FORGET_SEARCH_TEXT};
    CREATE TRIGGER item_text_added AFTER INSERT ON checklist_items ${FORGET_SEARCH_TEXT};
    CREATE TRIGGER item_text_changed AFTER UPDATE OF text, deleted ON checklist_items ${FORGET_SEARCH_TEXT};

    CREATE TABLE stopwatch_runs (${STAMP},
      promptId TEXT NOT NULL,
      date TEXT NOT NULL,
      startedAt INTEGER,
      accumulatedMs INTEGER NOT NULL
    );
    CREATE INDEX runs_running ON stopwatch_runs (startedAt) WHERE startedAt IS NOT NULL;
    CREATE INDEX runs_by_revision ON stopwatch_runs (revision) WHERE revision IS NOT NULL;

    -- Widget taps and spoken to-dos that are in the journal, until their inbox files are gone.
    CREATE TABLE applied_actions (id TEXT PRIMARY KEY, appliedAt INTEGER NOT NULL) WITHOUT ROWID;

    CREATE TABLE photos (${STAMP},
      entryId TEXT NOT NULL,
      localPath TEXT NOT NULL,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      createdAt INTEGER NOT NULL
    );
    CREATE INDEX photos_by_revision ON photos (revision) WHERE revision IS NOT NULL;
  `,
  device: (schema) => `
    CREATE TABLE ${schema}.device_state (key TEXT PRIMARY KEY, value TEXT NOT NULL);

    CREATE TABLE ${schema}.health_entries (${ENTRY});
    CREATE INDEX ${schema}.health_by_date ON health_entries (date, deleted);
    CREATE INDEX ${schema}.health_by_prompt ON health_entries (promptId, date);

    CREATE TABLE ${schema}.earlier_versions (
      promptId TEXT NOT NULL,
      date TEXT NOT NULL,
      kind TEXT NOT NULL,
      content TEXT NOT NULL,
      reason TEXT NOT NULL,
      keptAt INTEGER NOT NULL
    );
    CREATE INDEX ${schema}.earlier_by_answer ON earlier_versions (promptId, date);

    -- What undoing a restore needs.
    CREATE TABLE ${schema}.restores (
      id INTEGER PRIMARY KEY,
      restoredAt INTEGER NOT NULL,
      photoIds TEXT NOT NULL
    );
    CREATE TABLE ${schema}.restore_changes (
      restoreId INTEGER NOT NULL,
      kind TEXT NOT NULL,
      changes TEXT NOT NULL
    );
    CREATE TRIGGER ${schema}.restore_erased AFTER DELETE ON restores BEGIN
      DELETE FROM restore_changes WHERE restoreId = OLD.id;
    END;
  `,
};

export const MIGRATIONS: readonly Migration[] = [firstSchema];
