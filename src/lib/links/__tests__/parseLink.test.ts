import * as fc from "fast-check";

import { LINK_SESSIONS, LINK_SOURCES } from "@/src/constants/links";

import { createStartLink } from "../createStartLink";
import { parseLink } from "../parseLink";

const DEFAULT_START = { type: "start", session: "three-breaths", source: "shortcut" };

describe("parseLink", () => {
  it.each(LINK_SESSIONS)("reads the session %s", (session) => {
    expect(parseLink(createStartLink(session, "widget"))).toMatchObject({ type: "start", session });
  });

  it.each(LINK_SOURCES)("reads the source %s", (source) => {
    expect(parseLink(createStartLink("wind-down", source))).toMatchObject({ source });
  });

  it("defaults to three breaths from a shortcut", () => {
    expect(parseLink("purrtide://start")).toEqual(DEFAULT_START);
  });

  it.each(["call", "home", ""])("replaces the source '%s' with shortcut", (source) => {
    expect(parseLink(`purrtide://start?source=${source}`)).toEqual(DEFAULT_START);
  });

  it("ignores other parameters", () => {
    expect(parseLink("purrtide://start?plus=true&minutes=15")).toEqual(DEFAULT_START);
  });

  it.each([
    "Purrtide://Start?session=Wind-Down",
    "purrtide:///start/?session=wind-down",
    " purrtide://start?session=wind%2Ddown#fragment ",
  ])("accepts the spelling '%s'", (url) => {
    expect(parseLink(url)).toMatchObject({ type: "start", session: "wind-down" });
  });

  it("reads the privacy link", () => {
    expect(parseLink("purrtide://privacy")).toEqual({ type: "privacy" });
  });

  it.each([
    "",
    "purrtide://",
    "purrtide://plus",
    "purrtide://start/extra",
    "purrtide://start?session=yoga",
    "purrtide://start?session=%E0%A4%A",
    "other://start",
    "exp+purrtide://expo-development-client/?url=purrtide://start",
  ])("opens Home for '%s'", (url) => {
    expect(parseLink(url)).toEqual({ type: "home" });
  });

  it("never throws for an arbitrary query", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (query) => {
        expect(["start", "home"]).toContain(parseLink(`purrtide://start?${query}`).type);
      }),
      { seed: 1 },
    );
  });
});
