import { type LinkSession, type LinkSource, START_LINK_BASE } from "../../constants/links";

export function createStartLink(session: LinkSession, source: LinkSource): string {
  return `${START_LINK_BASE}?session=${session}&source=${source}`;
}
