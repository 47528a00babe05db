import * as fc from "fast-check";

import { BOX_BREATHING, FOUR_SEVEN_EIGHT, LONG_EXHALE } from "@/src/constants/patterns";
import {
  createThreeBreathPlan,
  createWindDownPlan,
  getCycleSeconds,
  getTrackSeconds,
  LEAD_IN_SECONDS,
  type SessionPlan,
} from "@/src/lib/breathing/sessionPlan";
import type { PhaseDurations } from "@/src/lib/records/pattern";
import {
  measureJoinStep,
  measureLevelDb,
  measurePeak,
  PEAK_LIMIT,
  readSoundFile,
} from "@/test/audio";

import { renderSessionTrack } from "../renderSessionTrack";
import { decodeWav } from "../wav";

const SAMPLE_RATE = 22_050;
const SOURCES = {
  darkWave: readSoundFile("session/wave_dark.wav"),
  brightWave: readSoundFile("session/wave_bright.wav"),
  purr: readSoundFile("session/purr.wav"),
};
const SHORTEST = { inhale: 2, hold: 0, exhale: 2, hold2: 0 };
const LONGEST = { inhale: 10, hold: 10, exhale: 10, hold2: 10 };

function renderSamples(plan: SessionPlan): Int16Array {
  return decodeWav(Buffer.concat(renderSessionTrack(plan, SOURCES))).samples;
}

function sliceSeconds(samples: Int16Array, start: number, end: number): Int16Array {
  return samples.subarray(Math.round(start * SAMPLE_RATE), Math.round(end * SAMPLE_RATE));
}

/** Returns the level of the last third of a phase minus that of its first third. */
function measureRiseDb(samples: Int16Array, start: number, seconds: number): number {
  const firstThird = sliceSeconds(samples, start, start + seconds / 3);
  const lastThird = sliceSeconds(samples, start + (2 * seconds) / 3, start + seconds);
  return measureLevelDb(lastThird) - measureLevelDb(firstThird);
}

function getBreathStarts(durations: PhaseDurations): number[] {
  return [0, 1, 2].map((breathIndex) => LEAD_IN_SECONDS + breathIndex * getCycleSeconds(durations));
}

function assertForPatterns(check: (durations: PhaseDurations) => void): void {
  const breathSeconds = fc.integer({ min: 2, max: 10 });
  const holdSeconds = fc.integer({ min: 0, max: 10 });
  const durations = fc.record({
    inhale: breathSeconds,
    hold: holdSeconds,
    exhale: breathSeconds,
    hold2: holdSeconds,
  });
  const examples = [SHORTEST, LONGEST, LONG_EXHALE, BOX_BREATHING, FOUR_SEVEN_EIGHT];
  fc.assert(fc.property(durations, check), {
    seed: 1,
    numRuns: 25,
    examples: examples.map((example): [PhaseDurations] => [example]),
  });
}

describe("the track of any pattern", () => {
  it("is louder in the last third of each inhale than in its first third", () => {
    assertForPatterns((durations) => {
      const samples = renderSamples(createThreeBreathPlan(durations, false));
      for (const start of getBreathStarts(durations)) {
        expect(measureRiseDb(samples, start, durations.inhale)).toBeGreaterThan(6);
      }
    });
  });

  it("is quieter in the last third of each exhale than in its first third", () => {
    assertForPatterns((durations) => {
      const samples = renderSamples(createThreeBreathPlan(durations, false));
      for (const start of getBreathStarts(durations)) {
        const exhaleStart = start + durations.inhale + durations.hold;
        expect(measureRiseDb(samples, exhaleStart, durations.exhale)).toBeLessThan(-6);
      }
    });
  });

  it("has no click where two chunks join", () => {
    assertForPatterns((durations) => {
      const plan = { ...createThreeBreathPlan(durations, true), purrFadeOutSeconds: 4 };
      const [, ...chunks] = renderSessionTrack(plan, SOURCES);
      const segments = chunks.map((chunk) => new Int16Array(chunk.buffer));
      segments.slice(1).forEach((segment, index) => {
        expect(measureJoinStep(segments[index], segment)).toBeLessThan(4);
      });
    });
  });

  it("is exactly as long as its plan", () => {
    assertForPatterns((durations) => {
      const plan = createThreeBreathPlan(durations, true);
      expect(renderSamples(plan).length).toBe(getTrackSeconds(plan) * SAMPLE_RATE);
    });
  });

  it("peaks below -3 dBFS with the purr", () => {
    assertForPatterns((durations) => {
      const plan = { ...createThreeBreathPlan(durations, true), breathCount: 1 };
      expect(measurePeak(renderSamples(plan))).toBeLessThan(PEAK_LIMIT);
    });
  });
});

describe("the track of box breathing", () => {
  const samples = renderSamples(createThreeBreathPlan(BOX_BREATHING, false));

  it.each([
    ["inhale", 18],
    ["hold", 22],
    ["exhale", 26],
    ["hold2", 30],
  ])("marks the start of the %s with a step of over 5 dB", (_phaseName, position) => {
    const levelBefore = measureLevelDb(sliceSeconds(samples, position - 0.5, position - 0.2));
    const levelAfter = measureLevelDb(sliceSeconds(samples, position + 0.2, position + 0.5));

    expect(Math.abs(levelAfter - levelBefore)).toBeGreaterThan(5);
  });

  it("fades in from silence", () => {
    expect(measurePeak(sliceSeconds(samples, 0, 0.004))).toBe(0);
  });

  it("is above -50 dBFS within 150 ms", () => {
    expect(measureLevelDb(sliceSeconds(samples, 0.1, 0.15))).toBeGreaterThan(-50);
  });

  it("fades out before the last breath ends", () => {
    expect(measurePeak(sliceSeconds(samples, 49.99, 50))).toBeLessThan(5);
  });

  it("ends with two silent seconds", () => {
    expect(measurePeak(samples.subarray(-2 * SAMPLE_RATE))).toBe(0);
  });

  it("has the purr in the last two seconds of each exhale only", () => {
    const purringSamples = renderSamples(createThreeBreathPlan(BOX_BREATHING, true));

    const difference = purringSamples.map((value, index) => value - samples[index]);

    const changedSeconds = Array.from({ length: 52 }, (_, second) => second).filter(
      (second) => measurePeak(sliceSeconds(difference, second, second + 1)) > 0,
    );
    expect(changedSeconds).toEqual([12, 13, 28, 29, 44, 45]);
  });
});

describe("the track of a Wind down with the purr's fade-out", () => {
  const options = { purrAfterBreath: true, purrFadesOut: true };

  const samples = renderSamples(createWindDownPlan(LONG_EXHALE, { ...options, minutes: 3 }));
  const fadeOutStart = 182;

  it.each([
    [0, -30, -20],
    [29, -36, -30],
    [58, -Infinity, -70],
  ])(
    "%d seconds after the last breath purrs between %d and %d dBFS",
    (seconds, minimum, maximum) => {
      const start = fadeOutStart + seconds;

      const levelDb = measureLevelDb(sliceSeconds(samples, start, start + 2));

      expect(levelDb).toBeGreaterThan(minimum);
      expect(levelDb).toBeLessThan(maximum);
    },
  );

  it("holds 15 minutes in under 5 MB of distinct buffers", () => {
    const plan = createWindDownPlan(FOUR_SEVEN_EIGHT, { ...options, minutes: 15 });

    const buffers = new Set(renderSessionTrack(plan, SOURCES).map((chunk) => chunk.buffer));

    expect([...buffers].reduce((sum, buffer) => sum + buffer.byteLength, 0)).toBeLessThan(
      5_000_000,
    );
  });
});

it("rejects a source that has another sample rate", () => {
  const sources = { ...SOURCES, purr: readSoundFile("calls/soft_purr.wav") };

  expect(() => renderSessionTrack(createThreeBreathPlan(LONG_EXHALE, true), sources)).toThrow(
    "sources.purr must hold samples at 22050 Hz, got 92610 at 44100 Hz",
  );
});
