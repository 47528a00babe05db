/** docs/privacy.md names the code that makes each of these claims true. Change them together. */
import phoneIcon from "@iconify-icons/mdi/cellphone";
import chartIcon from "@iconify-icons/mdi/chart-bar";
import cloudIcon from "@iconify-icons/mdi/cloud-outline";
import cardIcon from "@iconify-icons/mdi/credit-card-outline";
import heartIcon from "@iconify-icons/mdi/heart-outline";
import backupIcon from "@iconify-icons/mdi/tray-arrow-up";
import webIcon from "@iconify-icons/mdi/web";

import type { IconSource } from "@/src/components/Icon";

export interface PrivacySection {
  icon: IconSource;
  title: string;
  /** The default state of a feature that has a switch. */
  badge?: string;
  paragraphs: string[];
}

export const PRIVACY_SUMMARY =
  "No account, no ads, no tracking. Your cat and your history stay on this device unless you choose otherwise.";

export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    icon: phoneIcon,
    title: "On this device",
    paragraphs: [
      "Purrtide keeps your cat, sessions, feelings, patterns, letters, calls and settings here. Your call schedule and call settings are never sent to us.",
      "On an iPhone, iPad or Mac, the device's own backup can include this data. In a browser, clearing this site's data erases it.",
    ],
  },
  {
    icon: cloudIcon,
    title: "Cloud sync",
    badge: "Starts off",
    paragraphs: [
      "Sync copies your cat, feelings, patterns, letters and sessions to our server. A session includes when it began, its time zone offset, its length and pattern, and what started it, such as a call or the widget.",
      "For each linked device, the server keeps a random ID, whether it's a phone, tablet or computer, and when it was linked and last synced. The copy is not end-to-end encrypted, so the server can read it.",
      "Turning sync off keeps the copy. Deleting it under Cloud sync, or unlinking the last device, removes it. Only the random IDs, device kinds and dates can remain, so that unlinked devices stay out. The server's own backups hold the copy until they expire.",
    ],
  },
  {
    icon: chartIcon,
    title: "Anonymous statistics",
    badge: "Starts on",
    paragraphs: [
      "After set-up, Purrtide counts a few events: set-up finished, a call answered or snoozed, each kind of session finished, a letter or the Plus page opened, and a purchase.",
      "The counts carry no ID, name, feeling or time, and the server keeps only daily totals for everyone. Turning them off under Me also discards any that weren't sent.",
    ],
  },
  {
    icon: webIcon,
    title: "Your internet address",
    paragraphs: [
      "Like any server, ours sees the address that a request comes from. To limit abuse it keeps a keyed hash of it for about an hour, apart from your data and from the totals.",
      "With sync and statistics both off, Purrtide contacts our server only if you manage or erase a cloud copy.",
    ],
  },
  {
    icon: heartIcon,
    title: "Mindful minutes",
    badge: "Starts off",
    paragraphs: [
      "On a phone or tablet, Purrtide can write the time and length of each finished session to Apple Health or Health Connect. It never reads your health data. You can delete its entries there.",
    ],
  },
  {
    icon: cardIcon,
    title: "Purchases",
    paragraphs: [
      "Apple or Google handles the payment, and the app asks their store whether you have Plus. We never see your name or payment details.",
    ],
  },
  {
    icon: backupIcon,
    title: "Backups and erasing",
    paragraphs: [
      "A backup is a file that goes only where you put it. It isn't encrypted, so anyone who has it can read your history.",
      "“Erase everything”, under Me › Help & privacy, clears this device and unlinks it from sync. Only the record of your Plus purchase stays.",
    ],
  },
];
