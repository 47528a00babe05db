/** Android cannot read a stored value above 2 MiB. */
export const MAX_STORED_VALUE_BYTES = 2_000_000;

export function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
