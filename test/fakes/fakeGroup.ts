import { ApiError, type ApiSchemas } from "@/src/services/apiService";

type RecordSet = ApiSchemas["RecordSet"];

const PAGE_LENGTH = 1000;

/** The records that share one revision: a cat, a pattern, a letter, or a session and its feeling. */
interface Row {
  revision: number;
  records: Partial<Record<keyof RecordSet, { updatedAt: number }>>;
}

function listRecords({ cat, patterns, letters, sessions, feelings }: RecordSet) {
  return [
    ...(cat ? [["cat", "cat", cat] as const] : []),
    ...patterns.map((pattern) => [pattern.id, "patterns", pattern] as const),
    ...letters.map((letter) => [letter.weekStart, "letters", letter] as const),
    ...sessions.map((session) => [session.id, "sessions", session] as const),
    ...feelings.map((feeling) => [feeling.sessionId, "feelings", feeling] as const),
  ];
}

function joinRows(rows: Row[]) {
  const collect = (name: keyof RecordSet) => rows.flatMap(({ records }) => records[name] ?? []);
  return {
    cat: collect("cat")[0] ?? null,
    patterns: collect("patterns"),
    sessions: collect("sessions"),
    feelings: collect("feelings"),
    letters: collect("letters"),
  } as RecordSet;
}

export type FakeGroup = ReturnType<typeof createFakeGroup>;

/** One group's records, with the cursor rules of docs/server.md. `rows` is in revision order. */
export function createFakeGroup() {
  let tables = {
    revision: 0,
    rows: new Map<string, Row>(),
    highWaterMarks: new Map<string, number>(),
  };

  function decodeCursor(deviceId: string, cursor: string | null) {
    const [revision = 0, highWaterMark = 0] = cursor?.split(".").map(Number) ?? [];
    if (highWaterMark > (tables.highWaterMarks.get(deviceId) ?? 0))
      throw new ApiError("cursorAhead");
    return revision;
  }

  function encodeCursor(deviceId: string, revision: number) {
    tables.highWaterMarks.set(deviceId, tables.revision);
    return { cursor: `${revision}.${tables.revision}`, hasMore: revision < tables.revision };
  }

  return {
    pushRecords(deviceId: string, body: ApiSchemas["PushRequest"]) {
      const cursorRevision = decodeCursor(deviceId, body.cursor);
      const previousRevision = tables.revision;
      for (const [key, name, record] of listRecords(body.records)) {
        const records = tables.rows.get(key)?.records;
        if (record.updatedAt <= (records?.[name]?.updatedAt ?? -1)) continue;
        tables.rows.delete(key);
        tables.rows.set(key, {
          revision: ++tables.revision,
          records: { ...records, [name]: record },
        });
      }
      const wasUpToDate = cursorRevision === previousRevision;
      return {
        ...encodeCursor(deviceId, wasUpToDate ? tables.revision : cursorRevision),
        hasChanged: tables.revision > previousRevision,
      };
    },
    pullRecords(deviceId: string, cursor: string | null) {
      const cursorRevision = decodeCursor(deviceId, cursor);
      const page = [...tables.rows.values()]
        .filter(({ revision }) => revision > cursorRevision)
        .slice(0, PAGE_LENGTH);
      const lastRevision = page.at(-1)?.revision ?? cursorRevision;
      return { ...encodeCursor(deviceId, lastRevision), records: joinRows(page) };
    },
    getRecords: () => joinRows([...tables.rows.values()]),
    deleteRecords: () => tables.rows.clear(),
    /** Returns the function that restores the backup. */
    createBackup() {
      const { revision, rows, highWaterMarks } = tables;
      const backup = { revision, rows: new Map(rows), highWaterMarks: new Map(highWaterMarks) };
      return () => void (tables = backup);
    },
  };
}
