import { addWeeks } from "date-fns/addWeeks";
import * as fc from "fast-check";

import { BREEDS, CUSHIONS, ROOMS } from "@/src/constants/appearance";
import { QUICK_PRESET_IDS } from "@/src/constants/quickPresets";
import { getDateKey } from "@/src/lib/localTime";
import { FEELING_VALUES } from "@/src/lib/records/feeling";
import type { HistoryEntry } from "@/src/lib/records/historyEntry";
import { getNameError, normalizeName } from "@/src/lib/records/name";
import { sessionSchema } from "@/src/lib/records/session";
import { createBackupText } from "@/test/backup";
import { createCat, createFeeling, createSession, TEST_START_TIME } from "@/test/fixtures";

import { parseBackup } from "../parseBackup";
import { serializeBackup } from "../serializeBackup";

const timestamp = fc.integer({ min: 0, max: 4_000_000_000_000 });
const name = fc
  .string({ unit: "binary", maxLength: 20 })
  .map(normalizeName)
  .filter((value) => getNameError(value) === null);

const cat = fc.record({
  id: fc.uuid(),
  name,
  breed: fc.constantFrom(...BREEDS),
  cushion: fc.constantFrom(...CUSHIONS),
  room: fc.constantFrom(...ROOMS),
  purrAfterBreath: fc.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const pattern = fc.record({
  id: fc.uuid(),
  name,
  inhale: fc.integer({ min: 2, max: 10 }),
  hold: fc.nat(10),
  exhale: fc.integer({ min: 2, max: 10 }),
  hold2: fc.nat(10),
  builtIn: fc.constant(false),
  deleted: fc.boolean(),
  updatedAt: timestamp,
});

const letter = fc.record({
  weekStart: fc.nat(500).map((weekCount) => getDateKey(addWeeks(TEST_START_TIME, weekCount))),
  text: fc.string({ unit: "binary", minLength: 1 }),
  full: fc.boolean(),
  sourceHash: fc.string(),
  updatedAt: timestamp,
});

const session = fc.record({
  id: fc.uuid(),
  kind: fc.constantFrom(...sessionSchema.entries.kind.options),
  quickPreset: fc.option(fc.constantFrom(...QUICK_PRESET_IDS)),
  patternId: fc.uuid(),
  startedAt: timestamp,
  utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  durationSec: fc.nat(3600),
  completed: fc.boolean(),
  source: fc.constantFrom(...sessionSchema.entries.source.options),
  callId: fc.constant(null),
  savedToHealth: fc.constant(false),
  updatedAt: timestamp,
});

const answer = fc.record({
  value: fc.constantFrom(...FEELING_VALUES),
  at: timestamp,
  updatedAt: timestamp,
});

const historyEntry = fc
  .tuple(session, fc.option(answer))
  .map(([sessionRecord, answerFields]): HistoryEntry => ({
    session: sessionRecord,
    feeling: answerFields && { sessionId: sessionRecord.id, ...answerFields },
  }));

const backupSource = fc.record({
  cat: fc.option(cat),
  patterns: fc.array(pattern),
  letters: fc.array(letter),
  history: fc.array(historyEntry),
});

describe("a serialized backup", () => {
  it("parses to the records that it was made from", () => {
    fc.assert(
      fc.property(backupSource, timestamp, ({ history, ...records }, exportedAt) => {
        const text = serializeBackup({ history, ...records }, exportedAt);

        expect(parseBackup(text).backup).toEqual({
          exportedAt,
          records: {
            ...records,
            sessions: history.map((entry) => entry.session),
            feelings: history.flatMap((entry) => entry.feeling ?? []),
          },
        });
      }),
      { seed: 1 },
    );
  });

  it("keeps a name through a conversion to Latin-1", () => {
    const text = createBackupText({ cat: createCat({ name: "Zoë 猫🐈" }) });

    const converted = Buffer.from(text, "latin1").toString("utf8");

    expect(parseBackup(converted).backup?.records.cat?.name).toBe("Zoë 猫🐈");
  });

  it("omits a session's device-only fields", () => {
    const localSession = createSession({ callId: createSession().id, savedToHealth: true });

    const text = createBackupText({ history: [{ session: localSession, feeling: null }] });

    expect(parseBackup(text).backup?.records.sessions).toMatchObject([
      { callId: null, savedToHealth: false },
    ]);
  });

  it("holds 200,000 sessions with the longest values in under 50 MB", () => {
    const longestSession = createSession({
      quickPreset: "betweenTasks",
      source: "actionButton",
      utcOffsetMinutes: -720,
      durationSec: 3600,
      completed: false,
    });
    const entry = { session: longestSession, feeling: createFeeling(longestSession, "softer") };

    const text = createBackupText({ history: Array(200_000).fill(entry) });

    expect(Buffer.byteLength(text)).toBeLessThan(50_000_000);
  });
});
