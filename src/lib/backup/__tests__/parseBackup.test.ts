import { createBackupText } from "@/test/backup";
import { createCat, createPattern, createSession } from "@/test/fixtures";

import { getBackupErrorMessage } from "../messages";
import { parseBackup } from "../parseBackup";

const TEXT = createBackupText({ patterns: [createPattern()] });

function replaceFields(fields: object): string {
  return JSON.stringify({ ...JSON.parse(TEXT), ...fields });
}

function getMessage(text: string): string | undefined {
  const { error } = parseBackup(text);
  return error && getBackupErrorMessage(error);
}

describe("parseBackup", () => {
  it("reads a file of version 1", () => {
    const text = `{"format":"purrtide-backup","version":1,"exportedAt":9,"cat":null,"patterns":[],
      "letters":[],"history":[["11111111-1111-4111-8111-111111111111","quick","cantSleep",
      "00000000-0000-4000-8000-000000000003",1,60,57,true,"widget",2,["softer",3,4]]]}`;

    expect(parseBackup(text).backup?.records).toMatchObject({
      sessions: [
        {
          id: "11111111-1111-4111-8111-111111111111",
          kind: "quick",
          quickPreset: "cantSleep",
          patternId: "00000000-0000-4000-8000-000000000003",
          startedAt: 1,
          utcOffsetMinutes: 60,
          durationSec: 57,
          completed: true,
          source: "widget",
          updatedAt: 2,
        },
      ],
      feelings: [{ value: "softer", at: 3, updatedAt: 4 }],
    });
  });

  it("reads a file that an editor indented and saved with a byte order mark and CRLF", () => {
    const text = `\uFEFF${JSON.stringify(JSON.parse(TEXT), null, 2).replaceAll("\n", "\r\n")}\r\n`;

    expect(parseBackup(text)).toEqual(parseBackup(TEXT));
  });

  it.each([
    ["no content", " \n", "empty"],
    ["plain text", "Dear diary", "notBackup"],
    ["binary data", "\uFFFDPNG\r\n\u001A\n", "notBackup"],
    ["another app's JSON", '{"version":1,"history":[]}', "notBackup"],
    ["a JSON array", "[]", "notBackup"],
    ["JSON null", "null", "notBackup"],
    ["a higher version", '{"format":"purrtide-backup","version":2}', "newerVersion"],
    ["no version", replaceFields({ version: undefined }), "damaged"],
    ["no history", replaceFields({ history: undefined }), "damaged"],
    ["a trailing comma", `${TEXT.slice(0, -1)},}`, "damaged"],
    ["a syntax error in the middle", TEXT.replace('"cat":', '"cat"'), "damaged"],
  ])("reports a file with %s", (_description, text, cause) => {
    expect(parseBackup(text).error?.cause).toBe(cause);
  });

  it("reports each proper prefix of a backup as truncated", () => {
    const causes = Array.from(
      { length: TEXT.length - 1 },
      (_, index) => parseBackup(TEXT.slice(0, index + 1)).error?.cause,
    );

    expect(new Set(causes)).toEqual(new Set(["truncated"]));
  });

  it("names the first invalid session", () => {
    const history = [createSession(), createSession({ durationSec: -1 })].map((session) => ({
      session,
      feeling: null,
    }));

    expect(getMessage(createBackupText({ history }))).toBe(
      "This backup is damaged: session 2 can't be read. Try another copy, or export it again.",
    );
  });

  it("names the cat if its name is too long", () => {
    const text = createBackupText({ cat: createCat({ name: "M".repeat(21) }) });

    expect(getMessage(text)).toContain("its cat data can't be read");
  });

  it("rejects a pattern that claims to be built in", () => {
    const text = createBackupText({ patterns: [createPattern({ builtIn: true })] });

    expect(parseBackup(text).error).toEqual({ cause: "damaged", section: "patterns", index: 0 });
  });

  it("rejects more patterns than the device can store", () => {
    const patterns = Array.from({ length: 10_000 }, () => createPattern());

    const { error } = parseBackup(createBackupText({ patterns }));

    expect(error).toEqual({ cause: "damaged", section: "patterns" });
  });

  it.each(["2027-02-31", "2027-01-12"])("rejects a letter whose weekStart is %s", (weekStart) => {
    const letter = { weekStart, text: "Hello", full: true, sourceHash: "", updatedAt: 1 };

    const { error } = parseBackup(createBackupText({ letters: [letter] }));

    expect(error).toEqual({ cause: "damaged", section: "letters", index: 0 });
  });
});
