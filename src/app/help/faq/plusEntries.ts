import type { FaqEntry } from "./types";

export const PLUS_ENTRIES: FaqEntry[] = [
  {
    question: "What stays free?",
    answer:
      "Calls, three breaths, quick sessions, Wind down, your last 7 days, the short letter and the widget. There are never any ads.",
  },
  {
    question: "Can I get Plus in the browser?",
    platforms: ["browser"],
    answer:
      "No. Plus is sold in the apps for iPhone, iPad, Mac and Android, and a purchase there doesn't unlock it in a browser.",
  },
  {
    question: "I bought Plus. Why don't I have it here?",
    platforms: ["iphone", "ipad", "mac", "android"],
    answer:
      "Sign in to the store account that bought it, then choose Me › Restore purchase. Plus doesn't travel by sync or backup, or between Apple and Android devices.",
  },
  {
    question: "How do I cancel?",
    platforms: ["iphone", "ipad", "mac", "android"],
    answer:
      "Choose Me › Manage subscription. You keep Plus until the end of the time you paid for. Deleting the app doesn't cancel it, and a lifetime purchase has nothing to cancel.",
  },
  {
    question: "What happens when Plus ends?",
    platforms: ["iphone", "ipad", "mac", "android"],
    answer:
      "Nothing is deleted. Your cat's look, your patterns and your older weeks are kept, and they come back if Plus does.",
  },
];
