import type { FaqEntry } from "./types";

const OTHER_SESSIONS =
  "For another session, end it with wind-down, before-a-call, cant-sleep, screen-break or between-tasks.";

export const SHORTCUT_ENTRIES: FaqEntry[] = [
  {
    question: "How do I add the widget?",
    platforms: ["iphone", "ipad"],
    steps: [
      "Touch and hold the Home Screen.",
      "Choose Edit › Add Widget › Purrtide.",
      "Pick the small size, or the medium one to see your next call too.",
    ],
  },
  {
    question: "How do I put it on the Lock Screen?",
    platforms: ["iphone", "ipad"],
    steps: [
      "Touch and hold the Lock Screen.",
      "Choose Customize › Lock Screen.",
      "Tap the widget area and choose Purrtide.",
    ],
  },
  {
    question: "What can I say to Siri?",
    platforms: ["iphone", "ipad", "mac"],
    answer:
      "Say “Breathe with Purrtide”, or name a session: “Wind down with Purrtide”, “Screen break with Purrtide”. There is nothing to set up.",
  },
  {
    question: "How do I use Shortcuts and automations?",
    platforms: ["iphone", "ipad", "mac"],
    steps: [
      "In the Shortcuts app, add a shortcut or an automation.",
      "Search for Purrtide and add “Start a session”.",
      "Choose the session.",
    ],
  },
  {
    question: "How do I set up the Action button?",
    platforms: ["iphone"],
    steps: [
      "On an iPhone that has one, open Settings › Action Button.",
      "Swipe to Shortcut and tap Choose a Shortcut.",
      "Choose Purrtide › “Action button”.",
    ],
  },
  {
    question: "How do I add the widget?",
    platforms: ["android"],
    steps: [
      "Touch and hold the home screen.",
      "Choose Widgets › Purrtide and drag it into place.",
      "Keep it four icons wide to see your next call too.",
    ],
  },
  {
    question: "Can I start a session from the app icon?",
    platforms: ["android"],
    answer:
      "Touch and hold the Purrtide icon for Three breaths, Before a call, Can't sleep and Wind down. Drag one to the home screen to keep it there.",
  },
  {
    question: "What can I say to Google Assistant?",
    platforms: ["android"],
    answer:
      "Say “Hey Google, open three breaths on Purrtide”. It needs the app from Google Play, and not every assistant or language supports it.",
  },
  {
    question: "Can another app start a session?",
    platforms: ["iphone", "ipad", "mac", "android"],
    answer: `Have it open the link purrtide://start?session=three-breaths. ${OTHER_SESSIONS}`,
  },
  {
    question: "Can Purrtide have its own window?",
    platforms: ["browser"],
    answer:
      "Yes. In Chrome or Edge, choose Install in the address bar. In Safari, choose File › Add to Dock. It works offline after your first visit.",
  },
  {
    question: "Can a bookmark start a session?",
    platforms: ["browser"],
    answer: `Add ?session=three-breaths to the end of this page's address and bookmark that. ${OTHER_SESSIONS}`,
  },
];
