import { computeRamp } from "@/src/lib/audio/gain";
import type { Random } from "@/src/lib/random";

import { drawLogUniform, drawUniform } from "../distributions";
import { LOOP_SECONDS, scatterEvents } from "../events";
import { type Band, createBandNoise } from "../noise";
import { mixLayers, renderTone, type Signal } from "../signal";

// prettier-ignore
const FLOW_BANDS: Band[] = [
  [125, -14], [250, -8], [500, -2], [1000, 0], [2000, -1], [4000, -4], [8000, -8],
];

/** Renders an air bubble in water: a damped sine whose pitch rises. */
function renderBubble(random: Random, minimumHz: number, maximumHz: number): Signal {
  const frequencyHz = drawLogUniform(random, minimumHz, maximumHz);
  const pitchRise = drawUniform(random, 0.01, 0.1);
  const decayRate = 0.043 * frequencyHz + 0.0014 * frequencyHz ** 1.5;
  return renderTone(
    6 / decayRate,
    (time) => frequencyHz * (1 + pitchRise * decayRate * time),
    (time) => computeRamp(time / 0.0008) * Math.exp(-decayRate * time),
  );
}

export function renderStream(random: Random): Signal {
  const largeBubbles = scatterEvents(random, { eventsPerSecond: 160, rangeDb: 24 }, () =>
    renderBubble(random, 380, 1600),
  );
  const smallBubbles = scatterEvents(random, { eventsPerSecond: 700, rangeDb: 24 }, () =>
    renderBubble(random, 1200, 6500),
  );
  const flow = createBandNoise(random, LOOP_SECONDS, FLOW_BANDS, { depthDb: 4, rateHz: 14 });
  return mixLayers([
    [largeBubbles, 0],
    [smallBubbles, -3],
    [flow, -2],
  ]);
}
