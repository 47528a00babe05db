import { toGain } from "@/src/lib/audio/gain";
import { TRACK_SAMPLE_RATE } from "@/src/lib/audio/samples";
import { encodeWav } from "@/src/lib/audio/wav";
import { createRandom, type Random } from "@/src/lib/random";

import { halveSampleRate } from "./filters";
import { normalizeLoudness } from "./loudness";
import { renderCrickets } from "./recipes/crickets";
import { renderFireplace } from "./recipes/fireplace";
import { renderForest } from "./recipes/forest";
import { MEOW, renderMeow, SHORT_MEOW } from "./recipes/meow";
import { renderPurr, SESSION_PURR, SLEEPY_PURR, SOFT_PURR } from "./recipes/purr";
import { renderRain } from "./recipes/rain";
import { renderSoftMusic } from "./recipes/softMusic";
import { renderStream } from "./recipes/stream";
import { renderWaveLoop } from "./recipes/wave";
import { renderWhiteNoise } from "./recipes/whiteNoise";
import { measurePeak, SAMPLE_RATE, type Signal } from "./signal";

const SEED = 1;
const PEAK_LIMIT_DBFS = -3;
const INT16_MAXIMUM = 32_767;

interface SoundFile {
  /** Relative to assets/sounds. */
  path: string;
  /** The target loudness. Without it, the recipe sets the level. */
  lufs?: number;
  render: (random: Random) => Signal;
}

export const SOUND_FILES: SoundFile[] = [
  { path: "calls/sleepy_purr.wav", lufs: -22, render: (random) => renderPurr(random, SLEEPY_PURR) },
  { path: "calls/soft_purr.wav", lufs: -25, render: (random) => renderPurr(random, SOFT_PURR) },
  { path: "calls/meow.wav", lufs: -23, render: (random) => renderMeow(random, MEOW) },
  { path: "calls/short_meow.wav", lufs: -23, render: (random) => renderMeow(random, SHORT_MEOW) },
  { path: "session/wave_dark.wav", render: (random) => renderWaveLoop(random, "darkDb") },
  { path: "session/wave_bright.wav", render: (random) => renderWaveLoop(random, "brightDb") },
  { path: "session/purr.wav", lufs: -27, render: (random) => renderPurr(random, SESSION_PURR) },
  { path: "ambient/rain.wav", lufs: -28, render: renderRain },
  { path: "ambient/fireplace.wav", lufs: -30, render: renderFireplace },
  { path: "ambient/crickets.wav", lufs: -30, render: renderCrickets },
  { path: "ambient/forest.wav", lufs: -30, render: renderForest },
  { path: "ambient/stream.wav", lufs: -28, render: renderStream },
  { path: "ambient/soft_music.wav", lufs: -28, render: renderSoftMusic },
  { path: "ambient/white_noise.wav", lufs: -30, render: renderWhiteNoise },
];

/** Returns the WAV file's bytes. Calls keep SAMPLE_RATE; the longer sounds get half of it. */
export function renderSoundFile({ path, lufs, render }: SoundFile): Buffer {
  const rendered = render(createRandom(SEED));
  const leveled = lufs === undefined ? rendered : normalizeLoudness(rendered, lufs);
  const isCall = path.startsWith("calls/");
  const signal = isCall ? leveled : halveSampleRate(leveled);

  const peak = measurePeak(signal);
  if (Number.isNaN(peak) || peak >= toGain(PEAK_LIMIT_DBFS)) {
    throw new RangeError(`The peak of ${path} must be below ${PEAK_LIMIT_DBFS} dBFS, got ${peak}`);
  }
  const samples = Int16Array.from(signal, (value) => Math.round(value * INT16_MAXIMUM));
  return Buffer.concat(encodeWav(isCall ? SAMPLE_RATE : TRACK_SAMPLE_RATE, [samples]));
}
