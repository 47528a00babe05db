import {
  LINK_SCHEME,
  LINK_SESSIONS,
  LINK_SOURCES,
  type LinkSession,
  type LinkSource,
} from "@/src/constants/links";

export type Link =
  | { type: "start"; session: LinkSession; source: LinkSource }
  | { type: "privacy" }
  | { type: "home" };

const LINK_PATTERN = new RegExp(`^${LINK_SCHEME}:/*(\\w+)/?(?:\\?([^#]*))?(?:#.*)?$`, "i");

function parseStartLink(parameters: URLSearchParams): Link {
  const sessionName = parameters.get("session") ?? "three-breaths";
  const session = LINK_SESSIONS.find((name) => name === sessionName.toLowerCase());
  const source = LINK_SOURCES.find((name) => name === parameters.get("source")) ?? "shortcut";
  return session === undefined ? { type: "home" } : { type: "start", session, source };
}

/** Any app can send a link, so no parameter is read except `session` and `source`. */
export function parseLink(url: string): Link {
  const [, host = "", query = ""] = LINK_PATTERN.exec(url.trim()) ?? [];
  switch (host.toLowerCase()) {
    case "start":
      return parseStartLink(new URLSearchParams(query));
    case "privacy":
      return { type: "privacy" };
    default:
      return { type: "home" };
  }
}
