const LINK_CODE_LENGTH = 8;
const GROUP_LENGTH = 4;

/** Spaces, and the hyphens and dashes that keyboards substitute for each other. */
const SEPARATORS = /[\s\u2010-\u2015-]/g;
const LINK_CODE_CHARACTERS = /^[A-HJKMNP-Z2-9]*$/;

export function normalizeLinkCode(input: string): string {
  return input.replace(SEPARATORS, "").toUpperCase();
}

/** "K7QM4TXA" becomes "K7QM-4TXA". */
export function formatLinkCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

/** Returns the message to show beside the code field, or `null` if `input` is worth an attempt. */
export function getLinkCodeError(input: string): string | null {
  const code = normalizeLinkCode(input);
  if (code.length !== LINK_CODE_LENGTH) return `A code has ${LINK_CODE_LENGTH} letters and digits.`;
  if (!LINK_CODE_CHARACTERS.test(code)) {
    return "Check the code. It has only letters and digits, and never 0, 1, I, L or O.";
  }
  return null;
}
