type DayPart = "morning" | "afternoon" | "evening" | "night";

export interface Greeting {
  title: string;
  message: string;
}

const TITLES: Record<DayPart, string> = {
  morning: "Good morning",
  afternoon: "Good afternoon",
  evening: "Good evening",
  night: "Good night",
};

/** Each phrase completes a sentence that starts with the cat's name. */
const PHRASES: Record<DayPart, string[]> = {
  morning: ["has had a long stretch.", "is glad you're here.", "saved you the sunny spot."],
  afternoon: ["is watching the clouds.", "is in no hurry at all.", "has a moment for you."],
  evening: ["is settling in.", "kept the cushion warm.", "is already half asleep."],
  night: ["is curled up close by.", "is purring softly.", "will keep you company."],
};

function getDayPart(hour: number): DayPart {
  if (hour < 5 || hour >= 22) return "night";
  if (hour < 12) return "morning";
  if (hour < 17) return "afternoon";
  return "evening";
}

/** The message changes with the local date and is constant within a part of one day. */
export function getGreeting(now: number, catName: string): Greeting {
  const date = new Date(now);
  const dayPart = getDayPart(date.getHours());
  const phrases = PHRASES[dayPart];
  const phrase = phrases[date.getDate() % phrases.length];
  return { title: TITLES[dayPart], message: `${catName} ${phrase}` };
}

/** Rooms show their night version from 19:00 to 06:00 local time. */
export function isNightTime(now: number): boolean {
  const hour = new Date(now).getHours();
  return hour < 6 || hour >= 19;
}
