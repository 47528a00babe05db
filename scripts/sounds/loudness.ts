import { toGain } from "@/src/lib/audio/gain";

import { applyBiquad } from "./filters";
import { measureRms, scaleSignal, type Signal, toSampleCount } from "./signal";

const BLOCK_SAMPLE_COUNT = toSampleCount(0.4);
const HOP_SAMPLE_COUNT = toSampleCount(0.1);
const ABSOLUTE_GATE_POWER = 1e-7;

function computeMeanAbove(values: number[], threshold: number): number {
  const gatedValues = values.filter((value) => value > threshold);
  return gatedValues.reduce((sum, value) => sum + value, 0) / gatedValues.length;
}

/** Returns the gated integrated loudness in LUFS (ITU-R BS.1770, K-weighting for 44.1 kHz). */
function measureLoudness(signal: Signal): number {
  const shelved = applyBiquad(signal, [1.53084123, -2.65098, 1.16907908, -1.66365511, 0.71259543]);
  const weighted = applyBiquad(shelved, [1, -2, 1, -1.98916967, 0.98919904]);
  const blockPowers: number[] = [];
  for (let endIndex = BLOCK_SAMPLE_COUNT; endIndex <= signal.length; endIndex += HOP_SAMPLE_COUNT) {
    blockPowers.push(measureRms(weighted.subarray(endIndex - BLOCK_SAMPLE_COUNT, endIndex)) ** 2);
  }
  const relativeGatePower = computeMeanAbove(blockPowers, ABSOLUTE_GATE_POWER) / 10;
  return -0.691 + 10 * Math.log10(computeMeanAbove(blockPowers, relativeGatePower));
}

export function normalizeLoudness(signal: Signal, targetLufs: number): Signal {
  return scaleSignal(signal, toGain(targetLufs - measureLoudness(signal)));
}
