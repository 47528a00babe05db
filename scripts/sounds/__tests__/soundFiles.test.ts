import { AMBIENT_SOUNDS, CALL_SOUND_FILE_NAMES } from "@/src/constants/sounds";
import { decodeWav } from "@/src/lib/audio/wav";
import {
  measureJoinStep,
  measureLevelDb,
  measurePeak,
  PEAK_LIMIT,
  readSoundFile,
} from "@/test/audio";

import { renderSoundFile, SOUND_FILES } from "../soundFiles";

const PATHS = SOUND_FILES.map(({ path }) => path);
const CALL_PATHS = Object.values(CALL_SOUND_FILE_NAMES).map((name) => `calls/${name}.wav`);
const AMBIENT_PATHS = PATHS.filter((path) => path.startsWith("ambient/"));

/** Counts the sounds in a file that at least 0.3 seconds below -60 dBFS separate. */
function countSounds(path: string): number {
  const { sampleRate, samples } = decodeWav(readSoundFile(path));
  const windowLength = 0.3 * sampleRate;
  let soundCount = 0;
  let wasAudible = false;
  for (let startIndex = 0; startIndex < samples.length; startIndex += windowLength / 6) {
    const isAudible = measureLevelDb(samples.subarray(startIndex, startIndex + windowLength)) > -60;
    if (isAudible && !wasAudible) soundCount++;
    wasAudible = isAudible;
  }
  return soundCount;
}

describe("the committed sounds", () => {
  it("hold exactly two purrs in the sleepy purr", () => {
    expect(countSounds("calls/sleepy_purr.wav")).toBe(2);
  });

  it("hold one purr in the soft purr", () => {
    expect(countSounds("calls/soft_purr.wav")).toBe(1);
  });

  it.each(CALL_PATHS)("start and end %s at zero", (path) => {
    const { samples } = decodeWav(readSoundFile(path));

    expect([samples.at(0), samples.at(-1)]).toEqual([0, 0]);
  });

  it.each(PATHS)("keep the peak of %s below -3 dBFS", (path) => {
    expect(measurePeak(decodeWav(readSoundFile(path)).samples)).toBeLessThan(PEAK_LIMIT);
  });

  it.each([...AMBIENT_PATHS, "session/wave_dark.wav", "session/wave_bright.wav"])(
    "loop %s without a click",
    (path) => {
      const { samples } = decodeWav(readSoundFile(path));

      expect(measureJoinStep(samples, samples)).toBeLessThan(4);
    },
  );

  it.each(AMBIENT_PATHS)("loop %s without a step in level", (path) => {
    const { samples } = decodeWav(readSoundFile(path));

    const stepDb =
      measureLevelDb(samples.subarray(0, 220)) - measureLevelDb(samples.subarray(-220));

    expect(Math.abs(stepDb)).toBeLessThan(6);
  });

  it("include one loop per ambient sound", () => {
    expect(AMBIENT_PATHS).toHaveLength(AMBIENT_SOUNDS.length);
  });

  it("fit the ambient loops in 8,000,000 bytes", () => {
    const byteCount = AMBIENT_PATHS.reduce((sum, path) => sum + readSoundFile(path).length, 0);

    expect(byteCount).toBeLessThanOrEqual(8_000_000);
  });
});

describe("renderSoundFile", () => {
  // The other files take several seconds each.
  const shortFiles = SOUND_FILES.filter(({ path }) =>
    ["calls/short_meow.wav", "session/purr.wav"].includes(path),
  );

  it.each(shortFiles)("reproduces the committed bytes of $path", (soundFile) => {
    expect(renderSoundFile(soundFile).equals(readSoundFile(soundFile.path))).toBe(true);
  });

  it("rejects a sound that peaks above -3 dBFS", () => {
    const soundFile = { path: "calls/loud.wav", render: () => Float64Array.of(0, 0.9, 0) };

    expect(() => renderSoundFile(soundFile)).toThrow(
      "The peak of calls/loud.wav must be below -3 dBFS, got 0.9",
    );
  });
});
