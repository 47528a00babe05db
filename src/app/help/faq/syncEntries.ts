import type { FaqEntry } from "./types";

export const SYNC_ENTRIES: FaqEntry[] = [
  {
    question: "How do I bring my cat to another device?",
    answer: "Your cat and history travel. Calls and settings stay on each device.",
    steps: [
      "On this device, turn on Me › Cloud sync and choose “Link another device”.",
      "On the other, choose “I already have a cat” at the start, or Me › Cloud sync › “Enter a code”.",
      "Type the code within 10 minutes.",
    ],
  },
  {
    question: "What does “Sync paused” mean?",
    answer:
      "Your latest changes couldn't be sent, usually because you're offline. They're safe on this device, and Purrtide tries again by itself. Me › Cloud sync says more.",
  },
  {
    question: "What if I lose my only device?",
    answer:
      "There is no account, so a cloud copy can be reached only from a linked device. Link a second one, or export a backup now and then and keep it somewhere else.",
  },
  {
    question: "How do I restore a backup?",
    answer:
      "Give the new cat any name to get started, then choose “Import a backup” on this page. You can bring your own cat back as you import. Importing twice adds nothing.",
  },
];
