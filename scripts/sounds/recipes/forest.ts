import { toGain } from "@/src/lib/audio/gain";
import type { Random } from "@/src/lib/random";

import { drawNormal, drawUniform } from "../distributions";
import { LOOP_SECONDS } from "../events";
import { applyReverb } from "../filters";
import { type Band, createBandNoise } from "../noise";
import {
  addSignal,
  createSignal,
  interpolateKeyframes,
  type Keyframes,
  mixLayers,
  renderTone,
  type Signal,
  TWO_PI,
} from "../signal";

interface Note {
  seconds: number;
  gapSeconds: number;
  pitchHz: Keyframes;
}

interface Song {
  repeatCount: number;
  notes: Note[];
}

// prettier-ignore
const SONGS: Song[] = [
  { repeatCount: 4, notes: [
    { seconds: 0.09, gapSeconds: 0.05, pitchHz: [[0, 4300], [0.4, 4700], [1, 4200]] },
    { seconds: 0.13, gapSeconds: 0.1, pitchHz: [[0, 3500], [0.3, 3000], [1, 3100]] },
  ] },
  { repeatCount: 9, notes: [
    { seconds: 0.055, gapSeconds: 0.04, pitchHz: [[0, 5000], [1, 2900]] },
  ] },
  { repeatCount: 3, notes: [
    { seconds: 0.2, gapSeconds: 0.13, pitchHz: [[0, 2300], [0.6, 3700], [1, 3100]] },
  ] },
  { repeatCount: 1, notes: [
    { seconds: 0.16, gapSeconds: 0.06, pitchHz: [[0, 2200], [0.4, 2900], [1, 2500]] },
    { seconds: 0.12, gapSeconds: 0.07, pitchHz: [[0, 3300], [0.5, 2400], [1, 2800]] },
    { seconds: 0.2, gapSeconds: 0.06, pitchHz: [[0, 2600], [0.3, 2100], [0.7, 3100], [1, 2700]] },
    { seconds: 0.1, gapSeconds: 0.04, pitchHz: [[0, 3600], [0.5, 4600], [1, 3400]] },
  ] },
];

/** Five rounds of all songs, each rotated by one more song. */
const PHRASES = [0, 1, 2, 3, 0].flatMap((firstIndex) => [
  ...SONGS.slice(firstIndex),
  ...SONGS.slice(0, firstIndex),
]);

// prettier-ignore
const WIND_BANDS: Band[] = [
  [125, -2], [250, 0], [500, 0], [1000, -2], [2000, -5], [4000, -9], [8000, -15],
];

function renderNote(random: Random, { seconds, pitchHz }: Note, phrasePitchScale: number): Signal {
  const pitchScale = phrasePitchScale * (1 + 0.015 * drawNormal(random));
  const vibratoHz = drawUniform(random, 40, 90);
  return renderTone(
    seconds,
    (time) => {
      const vibrato = 1 + 0.02 * Math.sin(TWO_PI * vibratoHz * time);
      return pitchScale * interpolateKeyframes(pitchHz, time / seconds) * vibrato;
    },
    (time) => Math.sin((Math.PI * time) / seconds) ** 1.5,
  );
}

function addPhrase(target: Signal, random: Random, song: Song, phraseIndex: number): void {
  const isNear = phraseIndex % 2 === 0;
  const phraseDb = isNear ? drawUniform(random, -5, 0) : drawUniform(random, -14, -8);
  const pitchScale = drawUniform(random, 0.88, 1.12);
  const notes = Array.from({ length: song.repeatCount }, () => song.notes).flat();
  let startSeconds = ((phraseIndex + drawUniform(random, 0, 0.7)) * LOOP_SECONDS) / PHRASES.length;
  for (const [noteIndex, note] of notes.entries()) {
    const noteDb = phraseDb + 1.5 * drawNormal(random) - (noteIndex === 0 ? 4 : 0);
    addSignal(target, renderNote(random, note, pitchScale), toGain(noteDb), startSeconds);
    startSeconds += note.seconds + note.gapSeconds * drawUniform(random, 0.85, 1.2);
  }
}

export function renderForest(random: Random): Signal {
  const birds = createSignal(LOOP_SECONDS);
  PHRASES.forEach((song, phraseIndex) => addPhrase(birds, random, song, phraseIndex));
  return mixLayers([
    [applyReverb(birds, random, { decaySeconds: 1.1, wetDb: -6, tapCount: 300 }), 0],
    [createBandNoise(random, LOOP_SECONDS, WIND_BANDS, { depthDb: 3, rateHz: 0.25 }), -10],
  ]);
}
