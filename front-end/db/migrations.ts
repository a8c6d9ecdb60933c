/**
 * The script at index n upgrades the schema from version n to n + 1.
 * A released script never changes: append a new one.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE profile (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    id TEXT NOT NULL,
    areas TEXT NOT NULL,
    morning_time TEXT NOT NULL,
    evening_time TEXT NOT NULL,
    health_enabled INTEGER NOT NULL,
    model_consent INTEGER,
    timezone TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    sync_state TEXT NOT NULL DEFAULT 'local',
    local_version INTEGER NOT NULL DEFAULT 0,
    base_revision INTEGER
  );

  -- The content columns of days and recaps are NULL in a tombstone.
  CREATE TABLE days (
    date TEXT PRIMARY KEY NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    updated_at TEXT NOT NULL,
    sync_state TEXT NOT NULL DEFAULT 'local',
    local_version INTEGER NOT NULL DEFAULT 0,
    base_revision INTEGER,
    id TEXT,
    state TEXT CHECK (state IN ('morning_done', 'closed')),
    mood INTEGER CHECK (mood BETWEEN 1 AND 5),
    areas_today TEXT,
    safety_flag INTEGER,
    mood_note TEXT,
    plan_input TEXT,
    day_line TEXT,
    evening_happened TEXT,
    evening_carry TEXT,
    reflection TEXT,
    conflict_answers TEXT,
    search_text TEXT
  );
  CREATE INDEX days_pending ON days (date) WHERE sync_state = 'pending';

  CREATE TABLE tasks (
    day_date TEXT NOT NULL REFERENCES days (date) ON DELETE CASCADE,
    slot INTEGER NOT NULL CHECK (slot BETWEEN 1 AND 3),
    id TEXT NOT NULL,
    text TEXT NOT NULL,
    reason TEXT NOT NULL,
    area TEXT NOT NULL,
    duration_minutes INTEGER,
    swappable INTEGER NOT NULL,
    swapped INTEGER NOT NULL,
    outcome TEXT NOT NULL CHECK (outcome IN ('open', 'done', 'not_happened')),
    PRIMARY KEY (day_date, slot)
  ) WITHOUT ROWID;

  CREATE TABLE swap_options (
    day_date TEXT NOT NULL,
    slot INTEGER NOT NULL,
    option_index INTEGER NOT NULL,
    id TEXT NOT NULL,
    text TEXT NOT NULL,
    reason TEXT NOT NULL,
    area TEXT NOT NULL,
    duration_minutes INTEGER,
    PRIMARY KEY (day_date, slot, option_index),
    FOREIGN KEY (day_date, slot) REFERENCES tasks (day_date, slot) ON DELETE CASCADE
  ) WITHOUT ROWID;

  CREATE TABLE recaps (
    kind TEXT NOT NULL CHECK (kind IN ('week', 'month')),
    period_start TEXT NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    updated_at TEXT NOT NULL,
    sync_state TEXT NOT NULL DEFAULT 'local',
    local_version INTEGER NOT NULL DEFAULT 0,
    base_revision INTEGER,
    id TEXT,
    period_end TEXT,
    worked TEXT,
    suggestion TEXT,
    days_checked_in INTEGER,
    tasks_done INTEGER,
    mood_avg REAL,
    generated_at TEXT,
    PRIMARY KEY (kind, period_start)
  );

  CREATE TABLE sync_metadata (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    account_id TEXT,
    session_state TEXT NOT NULL DEFAULT 'signed_out',
    since INTEGER NOT NULL DEFAULT 0,
    clock_offset_ms INTEGER NOT NULL DEFAULT 0,
    last_synced_at TEXT
  );
  INSERT INTO sync_metadata (singleton) VALUES (1);

  CREATE TABLE morning_draft (
    singleton INTEGER PRIMARY KEY CHECK (singleton = 1),
    content TEXT NOT NULL
  );
  CREATE TABLE evening_drafts (date TEXT PRIMARY KEY NOT NULL, content TEXT NOT NULL);
  CREATE TABLE device_settings (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  `,
];
