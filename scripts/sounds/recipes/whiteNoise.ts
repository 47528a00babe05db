import type { Random } from "@/src/lib/random";

import { LOOP_SECONDS } from "../events";
import { applyLowPass } from "../filters";
import { createNoise } from "../noise";
import type { Signal } from "../signal";

/** The low-pass makes the flat spectrum less harsh. */
export function renderWhiteNoise(random: Random): Signal {
  return applyLowPass(createNoise(random, LOOP_SECONDS), 7000);
}
