import type { FaqEntry } from "./types";

export const SESSION_ENTRIES: FaqEntry[] = [
  {
    question: "Why can't I hear the waves?",
    platforms: ["iphone", "ipad", "android"],
    answer:
      "Sessions use the media volume and play in silent mode too. Turn the volume up while one runs, and check that the sound isn't going to headphones or a speaker nearby.",
  },
  {
    question: "Why can't I hear the waves?",
    platforms: ["mac"],
    answer: "Check the volume and the output device in System Settings › Sound.",
  },
  {
    question: "Why can't I hear the waves?",
    platforms: ["browser"],
    answer:
      "Check that the tab isn't muted and that this site may play sound. A browser can also hold sound back until you click the page.",
  },
  {
    question: "Can I lock the screen during a session?",
    platforms: ["iphone", "ipad", "android"],
    answer:
      "Yes. The waves play to the last breath and the session is saved. Other audio pauses when a session starts, and a phone call pauses the session until you resume it.",
  },
  {
    question: "Why are minutes missing from Apple Health?",
    platforms: ["iphone", "ipad"],
    answer:
      "Only sessions that you finish on this device are saved, from the time you turn on “Save mindful minutes”. If that switch turns itself off, open the Health app › your picture › Apps › Purrtide and allow Mindful Minutes.",
  },
  {
    question: "Why are minutes missing from Health Connect?",
    platforms: ["android"],
    answer:
      "Only sessions that you finish on this device are saved, from the time you turn on “Save mindful minutes”. If that switch turns itself off, open Health Connect › App permissions › Purrtide and allow Mindfulness. Some phones don't offer it yet.",
  },
  {
    question: "Can I breathe at another pace?",
    answer:
      "Yes. Under Me › Breathing, choose a long exhale, box breathing or 4-7-8. The long exhale has no holds, so it's the gentlest.",
  },
  {
    question: "What if I feel dizzy or unwell?",
    answer:
      "Stop, and breathe as you normally would. Purrtide is not a medical device. If the feeling stays or comes back, talk to a doctor.",
  },
];
