import * as v from "valibot";

import { MAX_NAME_LENGTH } from "@/src/constants/limits";

const WHITESPACE_OR_CONTROL_RUN = /[\s\p{Cc}\p{Cs}\u200B]+/gu;
/** A right-to-left keyboard can leave a direction mark in a field that looks empty. */
const INVISIBLE_TEXT = /^[\s\p{Cf}\uFE0F]*$/u;

/** Composes accents, replaces control characters and whitespace runs with one space, and trims. */
export function normalizeName(input: string): string {
  return input.normalize("NFC").replace(WHITESPACE_OR_CONTROL_RUN, " ").trim();
}

/** Counts Unicode code points, as the server does. */
export function getNameLength(input: string): number {
  return Array.from(normalizeName(input)).length;
}

/** Returns the message to show beside a name field, or `null` if `input` is valid. */
export function getNameError(input: string): string | null {
  if (INVISIBLE_TEXT.test(normalizeName(input))) return "Please enter a name.";
  if (getNameLength(input) > MAX_NAME_LENGTH)
    return `Keep it to ${MAX_NAME_LENGTH} characters or fewer.`;
  return null;
}

export const nameSchema = v.pipe(
  v.string(),
  v.transform(normalizeName),
  v.check((name) => getNameError(name) === null, `Expected 1 to ${MAX_NAME_LENGTH} characters`),
);
