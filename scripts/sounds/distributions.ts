import type { Random } from "@/src/lib/random";

export function drawUniform(random: Random, minimum: number, maximum: number): number {
  return minimum + (maximum - minimum) * random();
}

export function drawLogUniform(random: Random, minimum: number, maximum: number): number {
  return minimum * (maximum / minimum) ** random();
}

/** Approximates a standard normal value by a sum of three uniform ones, which lies in [-3, 3]. */
export function drawNormal(random: Random): number {
  return 2 * (random() + random() + random()) - 3;
}
