import type { Random } from "@/src/lib/random";

import { drawLogUniform, drawUniform } from "../distributions";
import { LOOP_SECONDS, renderImpact, scatterEvents } from "../events";
import { applyLowPass } from "../filters";
import { type Band, createBandNoise } from "../noise";
import { addSignal, createSignal, mixLayers, type Signal } from "../signal";

// prettier-ignore
const FLAME_BANDS: Band[] = [
  [63, -7], [125, 0], [250, -4], [500, -9], [1000, -13], [2000, -15], [4000, -16], [8000, -18],
];
const DECAY_SECONDS = 0.0006;

function renderCrackle(random: Random): Signal {
  return renderImpact(random, {
    centerHz: drawLogUniform(random, 1500, 8000),
    quality: 0.6,
    decaySeconds: DECAY_SECONDS * drawLogUniform(random, 0.3, 1.5),
  });
}

function renderPopCluster(random: Random): Signal {
  const cluster = createSignal(0.15);
  const popCount = Math.floor(drawUniform(random, 1, 5));
  for (let popIndex = 0; popIndex < popCount; popIndex++) {
    const pop = renderImpact(random, {
      centerHz: drawLogUniform(random, 900, 4500),
      quality: 2,
      decaySeconds: DECAY_SECONDS * drawLogUniform(random, 1, 4),
    });
    addSignal(cluster, pop, 0.6 ** popIndex, drawUniform(random, 0, 0.1));
  }
  return cluster;
}

export function renderFireplace(random: Random): Signal {
  const flames = createBandNoise(random, LOOP_SECONDS, FLAME_BANDS, { depthDb: 2.5, rateHz: 7 });
  const crackles = scatterEvents(random, { eventsPerSecond: 60, rangeDb: 26 }, () =>
    renderCrackle(random),
  );
  const pops = scatterEvents(random, { eventsPerSecond: 3, rangeDb: 14 }, () =>
    renderPopCluster(random),
  );
  const mix = mixLayers([
    [flames, 0],
    [crackles, -8.5],
    [pops, -9],
  ]);
  return applyLowPass(mix, 9000);
}
