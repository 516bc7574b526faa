/**
 * Step N takes a database from format version N to N + 1. A released step never changes: add one after it.
 * Every index serves a query that would otherwise read more as the history grows.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE children (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      birthDate TEXT,
      color TEXT NOT NULL,
      notes TEXT,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL
    ) STRICT`,

    `CREATE TABLE presets (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      defaultAmount REAL CHECK (defaultAmount > 0),
      unit TEXT NOT NULL,
      unitCustom TEXT,
      labelNote TEXT,
      sortIndex INTEGER NOT NULL,
      lastUsedAt INTEGER,
      createdAt INTEGER NOT NULL
    ) STRICT`,

    `CREATE TABLE doses (
      id TEXT PRIMARY KEY,
      childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
      presetId TEXT REFERENCES presets ON DELETE SET NULL,
      medicineName TEXT NOT NULL,
      medicineKey TEXT NOT NULL,
      amount REAL NOT NULL CHECK (amount > 0),
      unit TEXT NOT NULL,
      unitCustom TEXT,
      givenAt INTEGER NOT NULL,
      tzOffsetMin INTEGER NOT NULL,
      givenBy TEXT,
      note TEXT,
      createdAt INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX dosesByTime ON doses (childId, givenAt, id)',
    'CREATE INDEX dosesByMedicine ON doses (childId, medicineKey, givenAt, id)',
    'CREATE INDEX dosesByPreset ON doses (presetId, childId, givenAt) WHERE presetId IS NOT NULL',

    `CREATE TABLE reminders (
      id TEXT PRIMARY KEY,
      childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
      medicineName TEXT,
      medicineKey TEXT,
      presetId TEXT REFERENCES presets ON DELETE SET NULL,
      label TEXT,
      type TEXT NOT NULL,
      anchorDoseId TEXT REFERENCES doses ON DELETE SET NULL,
      startAt INTEGER,
      intervalMin INTEGER,
      repeatCount INTEGER,
      continuesSeries INTEGER NOT NULL DEFAULT 0,
      times TEXT NOT NULL DEFAULT '[]',
      endDate TEXT,
      state TEXT NOT NULL,
      lastDueAt INTEGER,
      snoozedOccurrence TEXT,
      snoozedAt INTEGER,
      replacedByDoseId TEXT REFERENCES doses ON DELETE SET NULL,
      createdAt INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX remindersByState ON reminders (childId, state, medicineKey, lastDueAt)',
    "CREATE INDEX remindersEnded ON reminders (lastDueAt) WHERE state = 'done' AND type = 'fixedTimes'",
    'CREATE INDEX remindersByAnchor ON reminders (anchorDoseId) WHERE anchorDoseId IS NOT NULL',
    'CREATE INDEX remindersByReplacement ON reminders (replacedByDoseId) WHERE replacedByDoseId IS NOT NULL',
    'CREATE INDEX remindersByPreset ON reminders (presetId) WHERE presetId IS NOT NULL',

    `CREATE TABLE skips (
      id TEXT PRIMARY KEY,
      reminderId TEXT NOT NULL REFERENCES reminders ON DELETE CASCADE,
      occurrence TEXT NOT NULL,
      doseId TEXT REFERENCES doses ON DELETE CASCADE
    ) STRICT`,
    'CREATE INDEX skipsByReminder ON skips (reminderId, occurrence)',
    'CREATE INDEX skipsByDose ON skips (doseId) WHERE doseId IS NOT NULL',

    `CREATE TABLE settings (
      id TEXT PRIMARY KEY DEFAULT 'only' CHECK (id = 'only'),
      clock24h INTEGER NOT NULL DEFAULT 1,
      defaultHistoryRange TEXT NOT NULL DEFAULT 'h48',
      appearance TEXT NOT NULL DEFAULT 'dark',
      alertAgain INTEGER NOT NULL DEFAULT 0,
      lastGivenBy TEXT,
      disclaimerAcceptedAt INTEGER
    ) STRICT`,
    'INSERT INTO settings DEFAULT VALUES',

    `CREATE TABLE travel (
      id TEXT PRIMARY KEY DEFAULT 'only' CHECK (id = 'only'),
      offsets TEXT NOT NULL DEFAULT '[]',
      changes TEXT NOT NULL DEFAULT '[]'
    ) STRICT`,
    'INSERT INTO travel DEFAULT VALUES',
  ],
];
