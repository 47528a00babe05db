import type { Random } from "@/src/lib/random";

import { drawLogUniform, drawUniform } from "../distributions";
import { LOOP_SECONDS, renderImpact, scatterEvents } from "../events";
import { applyLowPass } from "../filters";
import { type Band, createBandNoise } from "../noise";
import { mixLayers, type Signal } from "../signal";

// prettier-ignore
const BACKGROUND_BANDS: Band[] = [
  [63, -9], [125, -6], [250, -4], [500, -3], [1000, -2], [2000, -2], [4000, -4], [8000, -8],
];

function renderDrop(random: Random, minimumHz: number): Signal {
  return renderImpact(random, {
    centerHz: drawLogUniform(random, minimumHz, 7000),
    quality: drawUniform(random, 0.7, 2),
    decaySeconds: drawLogUniform(random, 0.0005, 0.003),
  });
}

export function renderRain(random: Random): Signal {
  const background = createBandNoise(random, LOOP_SECONDS, BACKGROUND_BANDS, {
    depthDb: 1,
    rateHz: 0.3,
  });
  const distantDrops = scatterEvents(random, { eventsPerSecond: 600, rangeDb: 20 }, () =>
    renderDrop(random, 1500),
  );
  const nearDrops = scatterEvents(random, { eventsPerSecond: 25, rangeDb: 16 }, () =>
    renderDrop(random, 700),
  );
  const mix = mixLayers([
    [background, 0],
    [distantDrops, -4],
    [nearDrops, -4],
  ]);
  return applyLowPass(mix, 9000);
}
