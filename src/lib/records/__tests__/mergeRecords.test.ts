import {
  getNextUpdatedAt,
  mergeHistory,
  mergeRecord,
  mergeRecords,
} from "@/src/lib/records/mergeRecords";
import { createFeeling, createSession } from "@/test/fixtures";

const CALL_ID = "33333333-3333-4333-8333-333333333333";

describe("getNextUpdatedAt", () => {
  it.each([
    ["the clock for a new record", null, 500],
    ["the clock if it is ahead of the record", { updatedAt: 100 }, 500],
    ["1 ms more than the record if the clock is behind", { updatedAt: 900 }, 901],
  ])("returns %s", (_description, previous, expected) => {
    expect(getNextUpdatedAt(previous, 500)).toBe(expected);
  });
});

describe("mergeRecord", () => {
  const local = { name: "local", updatedAt: 2 };

  it.each([
    ["sync", 3, "incoming"],
    ["sync", 2, "incoming"],
    ["sync", 1, "local"],
    ["backup", 3, "incoming"],
    ["backup", 2, "local"],
    ["backup", 1, "local"],
  ] as const)(
    "from a %s with updatedAt %d against 2, keeps the %s record",
    (origin, updatedAt, expected) => {
      expect(mergeRecord(local, { name: "incoming", updatedAt }, origin).name).toBe(expected);
    },
  );

  it("returns the local object if the incoming record equals it", () => {
    expect(mergeRecord(local, { ...local }, "sync")).toBe(local);
  });
});

describe("mergeRecords", () => {
  const local = [
    { id: "a", updatedAt: 1 },
    { id: "b", updatedAt: 1 },
  ];

  it("replaces a record at its index and appends a new one", () => {
    const incoming = [
      { id: "c", updatedAt: 1 },
      { id: "a", updatedAt: 2 },
    ];

    expect(mergeRecords(local, incoming, ({ id }) => id, "sync")).toEqual([
      { id: "a", updatedAt: 2 },
      { id: "b", updatedAt: 1 },
      { id: "c", updatedAt: 1 },
    ]);
  });

  it("returns the local array if nothing changes", () => {
    expect(mergeRecords(local, [{ id: "a", updatedAt: 0 }], ({ id }) => id, "sync")).toBe(local);
  });
});

describe("mergeHistory", () => {
  const session = createSession({ callId: CALL_ID, savedToHealth: true });
  const syncedSession = { ...session, callId: null, savedToHealth: false };
  const history = [{ session, feeling: createFeeling(session, "tight") }];

  it("pairs a new session with its feeling", () => {
    const feeling = createFeeling(session);

    expect(mergeHistory([], { sessions: [session], feelings: [feeling] }, "sync")).toEqual([
      { session, feeling },
    ]);
  });

  it("keeps the device-only fields and the feeling of an updated session", () => {
    const sessions = [{ ...syncedSession, durationSec: 45, updatedAt: session.updatedAt + 1 }];

    expect(mergeHistory(history, { sessions, feelings: [] }, "sync")).toMatchObject([
      {
        session: { durationSec: 45, callId: CALL_ID, savedToHealth: true },
        feeling: { value: "tight" },
      },
    ]);
  });

  it("returns the same history when its own session comes back", () => {
    expect(mergeHistory(history, { sessions: [syncedSession], feelings: [] }, "sync")).toBe(
      history,
    );
  });

  it("keeps a feeling that is newer than the incoming one", () => {
    const feelings = [{ ...createFeeling(session, "softer"), updatedAt: 1 }];

    expect(mergeHistory(history, { sessions: [], feelings }, "sync")[0].feeling?.value).toBe(
      "tight",
    );
  });

  it("ignores a feeling without a session", () => {
    expect(
      mergeHistory([], { sessions: [], feelings: [createFeeling(session)] }, "backup"),
    ).toEqual([]);
  });
});
