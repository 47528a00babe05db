import { v4 as createUuid } from "uuid";

import { BOX_BREATHING, FOUR_SEVEN_EIGHT, LONG_EXHALE } from "@/src/constants/patterns";
import { SECOND_MS } from "@/src/constants/time";
import { getCycleSeconds } from "@/src/lib/breathing/sessionPlan";
import { getDateKey, getUtcOffsetMinutes } from "@/src/lib/localTime";
import { createRandom, hashText, pickItem, type Random } from "@/src/lib/random";
import type { FeelingValue } from "@/src/lib/records/feeling";
import type { HistoryEntry } from "@/src/lib/records/historyEntry";
import type { Pattern } from "@/src/lib/records/pattern";
import type { RecordSet } from "@/src/lib/records/recordSet";
import type { Session } from "@/src/lib/records/session";

export interface SampleSize {
  sessionCount: number;
  dayCount: number;
}

export const SAMPLE_SIZES = {
  oneWeek: { sessionCount: 26, dayCount: 7 },
  oneYear: { sessionCount: 1100, dayCount: 365 },
  large: { sessionCount: 20_000, dayCount: 3650 },
} satisfies Record<string, SampleSize>;

interface Habit extends Pick<Session, "kind" | "quickPreset" | "source"> {
  pattern: Pattern;
  hours: [number, ...number[]];
  softerProbability: number;
}

const CALL: Habit = {
  kind: "threeBreaths",
  quickPreset: null,
  source: "call",
  pattern: LONG_EXHALE,
  hours: [10, 10, 12, 14, 16],
  softerProbability: 0.62,
};
const WIDGET: Habit = { ...CALL, source: "widget", hours: [9, 11, 13, 15, 17] };
const WIND_DOWN: Habit = { ...CALL, kind: "windDown", source: "home", hours: [22] };
const BEFORE_CALL: Habit = {
  kind: "quick",
  quickPreset: "beforeCall",
  source: "home",
  pattern: BOX_BREATHING,
  hours: [9, 11, 14, 15],
  softerProbability: 0.42,
};
const CANT_SLEEP: Habit = {
  ...BEFORE_CALL,
  quickPreset: "cantSleep",
  pattern: FOUR_SEVEN_EIGHT,
  hours: [21, 22, 22],
};

/** A habit's frequency is proportional to the number of times that it is listed. */
const HABITS: [Habit, ...Habit[]] = [
  CALL,
  ...[CALL, CALL, CALL, CALL, WIDGET, BEFORE_CALL, BEFORE_CALL, CANT_SLEEP, WIND_DOWN],
];

const WIND_DOWN_SECONDS = 300;
const COMPLETION_PROBABILITY = 0.96;
const ANSWER_PROBABILITY = 0.9;
const WEEKEND_PROBABILITY = 0.4;

function pickDay(now: number, dayCount: number, random: Random): Date {
  const day = new Date(now);
  day.setDate(day.getDate() - 1 - Math.floor(random() * dayCount));
  const isWeekend = day.getDay() === 0 || day.getDay() === 6;
  return isWeekend && random() > WEEKEND_PROBABILITY ? pickDay(now, dayCount, random) : day;
}

function pickFeeling(softerProbability: number, random: Random): FeelingValue {
  if (random() < softerProbability) return "softer";
  return random() < 0.7 ? "same" : "tight";
}

function createEntry(day: Date, random: Random): HistoryEntry {
  const { pattern, hours, softerProbability, ...origin } = pickItem(HABITS, random);
  const hour = pickItem(hours, random);
  const startedAt = day.setHours(hour, 0, Math.floor(random() * 3600), 0);
  const isWindDown = origin.kind === "windDown";
  const completed = random() < COMPLETION_PROBABILITY;
  const cycleSeconds = getCycleSeconds(pattern);
  const fullSeconds = isWindDown ? WIND_DOWN_SECONDS : 3 * cycleSeconds;
  const durationSec = completed ? fullSeconds : cycleSeconds;
  const updatedAt = startedAt + durationSec * SECOND_MS;
  const session: Session = {
    id: createUuid({ random: new Uint8Array(16).map(() => random() * 256) }),
    ...origin,
    patternId: pattern.id,
    startedAt,
    utcOffsetMinutes: getUtcOffsetMinutes(startedAt),
    durationSec,
    completed,
    callId: null,
    savedToHealth: false,
    updatedAt,
  };

  if (isWindDown || !completed || random() > ANSWER_PROBABILITY) return { session, feeling: null };
  const value = pickFeeling(softerProbability + (hour < 12 ? 0.15 : 0), random);
  return { session, feeling: { sessionId: session.id, value, at: updatedAt, updatedAt } };
}

/**
 * Returns `sessionCount` sessions in time order, within the `dayCount` local days before the date
 * of `now`. The same size, date and `seed` give the same records, ids included.
 */
export function createSampleHistory(size: SampleSize, now: number, seed = 0): HistoryEntry[] {
  const { sessionCount, dayCount } = size;
  const random = createRandom(hashText([seed, sessionCount, dayCount, getDateKey(now)].join()));
  return Array.from({ length: sessionCount }, () =>
    createEntry(pickDay(now, dayCount, random), random),
  ).sort((left, right) => left.session.startedAt - right.session.startedAt);
}

/** Returns `createSampleHistory` as the payload of `recordsMerged`. */
export function createSampleRecords(size: SampleSize, now: number, seed = 0): RecordSet {
  const history = createSampleHistory(size, now, seed);
  return {
    cat: null,
    patterns: [],
    letters: [],
    sessions: history.map(({ session }) => session),
    feelings: history.flatMap(({ feeling }) => feeling ?? []),
  };
}
