import { computeRamp, toGain } from "@/src/lib/audio/gain";
import type { Random } from "@/src/lib/random";

import { drawUniform } from "../distributions";
import { applyReverb } from "../filters";
import { addSignal, createSignal, mixLayers, renderTone, type Signal } from "../signal";

type MelodyNote = [beat: number, midiNote: number];
type Overtone = [frequencyRatio: number, gain: number];

/** Eight beats at 60 beats per minute. */
const CHORD_SECONDS = 8;

/** Cmaj9, Am7, Fmaj7 and G6. The melody takes chord tones, one octave up. */
// prettier-ignore
const CHORDS: { padNotes: number[]; melodyNotes: MelodyNote[] }[] = [
  { padNotes: [48, 60, 64, 67, 74], melodyNotes: [[1, 72], [2, 79], [3, 76], [5, 86], [7, 79]] },
  { padNotes: [45, 60, 64, 67, 72], melodyNotes: [[1, 76], [3, 79], [4, 76], [5, 72]] },
  { padNotes: [41, 60, 65, 69, 76], melodyNotes: [[1, 72], [2, 81], [3, 77], [5, 88], [7, 81]] },
  { padNotes: [43, 62, 64, 67, 71], melodyNotes: [[1, 76], [3, 79], [4, 76], [5, 74]] },
];
// prettier-ignore
const PAD_OVERTONES: Overtone[] = [[1, 1], [1.002, 0.35], [2, 0.25], [3, 0.08]];
// prettier-ignore
const MELODY_OVERTONES: Overtone[] = [[1, 1], [2, 0.22], [3, 0.06], [4, 0.02]];

/** Longer than a chord, so that consecutive chords overlap. */
const PAD_NOTE_SECONDS = CHORD_SECONDS + 2.5;
const MELODY_NOTE_SECONDS = 5;

function toFrequencyHz(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

function addPadNote(target: Signal, midiNote: number, startSeconds: number): void {
  for (const [frequencyRatio, gain] of PAD_OVERTONES) {
    const frequencyHz = frequencyRatio * toFrequencyHz(midiNote);
    const tone = renderTone(
      PAD_NOTE_SECONDS,
      () => frequencyHz,
      (time) => computeRamp(time / 2) * computeRamp((PAD_NOTE_SECONDS - time) / 3),
    );
    addSignal(target, tone, gain, startSeconds);
  }
}

function addMelodyNote(
  target: Signal,
  random: Random,
  midiNote: number,
  beatSeconds: number,
): void {
  const startSeconds = beatSeconds + drawUniform(random, 0, 0.04);
  const noteGain = toGain(drawUniform(random, -4, 0));
  for (const [frequencyRatio, gain] of MELODY_OVERTONES) {
    const frequencyHz = frequencyRatio * toFrequencyHz(midiNote);
    const tone = renderTone(
      MELODY_NOTE_SECONDS,
      () => frequencyHz,
      (time) => {
        const decay = Math.exp(-0.9 * frequencyRatio * time);
        return computeRamp(time / 0.015) * decay * computeRamp(MELODY_NOTE_SECONDS - time);
      },
    );
    addSignal(target, tone, gain * noteGain, startSeconds);
  }
}

export function renderSoftMusic(random: Random): Signal {
  const pad = createSignal(CHORD_SECONDS * CHORDS.length);
  const melody = createSignal(CHORD_SECONDS * CHORDS.length);
  for (const [chordIndex, { padNotes, melodyNotes }] of CHORDS.entries()) {
    const startSeconds = chordIndex * CHORD_SECONDS;
    for (const midiNote of padNotes) addPadNote(pad, midiNote, startSeconds);
    for (const [beat, midiNote] of melodyNotes) {
      addMelodyNote(melody, random, midiNote, startSeconds + beat);
    }
  }
  const dry = mixLayers([
    [pad, 0],
    [melody, -1],
  ]);
  return applyReverb(dry, random, { decaySeconds: 2.5, wetDb: -10, tapCount: 300 });
}
