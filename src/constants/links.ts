export const LINK_SCHEME = "purrtide";

/** The values of a start link's `session` parameter. They are public: never rename one. */
export const LINK_SESSIONS = [
  "three-breaths",
  "before-a-call",
  "cant-sleep",
  "screen-break",
  "between-tasks",
  "wind-down",
] as const;

export const LINK_SOURCES = ["widget", "voice", "shortcut", "actionButton"] as const;

export type LinkSession = (typeof LINK_SESSIONS)[number];
export type LinkSource = (typeof LINK_SOURCES)[number];

export const START_LINK_BASE = `${LINK_SCHEME}://start`;

/** The name under which both platforms register the widget. */
export const WIDGET_NAME = "ThreeBreaths";
