import type { FaqEntry } from "./types";

const CHECK_STATUS =
  "Open the Calls tab. It shows your hours and days, says what is blocking calls, and can send a test call.";

export const CALL_ENTRIES: FaqEntry[] = [
  {
    question: "Why aren't calls arriving?",
    platforms: ["iphone", "ipad"],
    steps: [
      CHECK_STATUS,
      "In Settings › Notifications › Purrtide, allow notifications and choose Immediate Delivery if you use a Scheduled Summary.",
      "Open Purrtide now and then. Only so many calls can be set ahead: about three weeks at four each weekday, and five days at the most frequent.",
    ],
  },
  {
    question: "Why aren't calls arriving?",
    platforms: ["mac"],
    steps: [
      CHECK_STATUS,
      "In System Settings › Notifications › Purrtide, allow notifications.",
      "Open Purrtide now and then, so that it can set the next calls.",
    ],
  },
  {
    question: "Why aren't calls arriving?",
    platforms: ["android"],
    steps: [
      CHECK_STATUS,
      "In Settings › Apps › Purrtide › Notifications, turn on every category.",
      "If Purrtide was force-stopped, open it once. Android clears its calls until you do.",
    ],
  },
  {
    question: "Why aren't calls arriving?",
    platforms: ["browser"],
    steps: [
      "Keep Purrtide open. In a browser, calls come only while its tab or window is open and the computer is awake.",
      CHECK_STATUS,
      "Allow notifications for this site in your browser, and for the browser in your system's settings.",
      "If your browser puts idle tabs to sleep, add this site to its exceptions.",
    ],
  },
  {
    question: "Why do calls come late, or stop after a while?",
    platforms: ["android"],
    answer: "Android delays apps to save battery, and some phones put them to sleep.",
    steps: [
      "In Settings › Apps › Purrtide, allow Alarms & reminders. Without it, a call can be an hour late.",
      "On the same page, set Battery to Unrestricted.",
      "If your phone has a list of sleeping apps, take Purrtide off it. If it has Autostart, turn that on.",
    ],
  },
  {
    question: "What happens during a Focus?",
    platforms: ["iphone", "ipad", "mac"],
    answer:
      "A Focus silences calls unless Purrtide is one of its allowed apps. To have those calls listed as held, not missed:",
    steps: [
      "Open Settings › Focus and choose your Focus.",
      "Choose Add Filter, then Purrtide.",
      "Turn on “Mark calls as held”.",
    ],
  },
  {
    question: "What happens during Do Not Disturb?",
    platforms: ["android"],
    answer:
      "Calls are silenced and listed as held, with nothing to set up. To let them through, add Purrtide to the apps that may interrupt Do Not Disturb.",
  },
  {
    question: "What happens during Do Not Disturb?",
    platforms: ["browser"],
    answer:
      "Your system silences calls along with your browser's other notifications. A browser can't tell that it did, so those calls are listed as missed.",
  },
  {
    question: "Why can't I hear the purr?",
    platforms: ["iphone", "ipad"],
    answer:
      "Calls follow Silent Mode and the ringer volume. Check that the sound on the Calls tab isn't Silent, and that Sounds is on in Settings › Notifications › Purrtide.",
  },
  {
    question: "Why can't I hear the purr?",
    platforms: ["android"],
    answer:
      "Calls follow the notification volume, and are quiet on silent or vibrate. Check that the sound on the Calls tab isn't Silent, and that its category isn't muted in Settings › Apps › Purrtide › Notifications.",
  },
  {
    question: "Why can't I hear the purr?",
    platforms: ["mac", "browser"],
    answer:
      "On a computer, calls use the system's notification sound. You can still hear your cat in a session: turn on the purr under Me › Breathing.",
  },
  {
    question: "What if I miss a call?",
    answer:
      "Nothing is lost, and there is no streak to keep. A call waits for an hour, and you can snooze it for 10 minutes. For a busy day, choose “Pause for today” on the Calls tab.",
  },
];
