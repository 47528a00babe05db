/** The first paragraph. Each variant is one sentence, so the paragraph has three. */
import { countAnswers, type FeelingCounts } from "@/src/lib/journey/feelingCounts";
import type { FeelingValue } from "@/src/lib/records/feeling";

import type { WeekFacts } from "./weekFacts";
import {
  MAX_SPELLED_NUMBER,
  spellNumber,
  spellTimes,
  spellWeekday,
  type Variants,
} from "./wording";

const FOND_CLOSINGS: Variants = [
  "I have kept your side of the cushion warm.",
  "I am sending you a slow blink, which is the highest honour I have.",
  "You are very good company, for someone with no whiskers.",
  "If you hear purring, that is about you.",
  "Of all the places to sit, next to you is still my favourite.",
];

const COMFORTING_CLOSINGS: Variants = [
  "You never have to feel better for my sake, so breathe gently, and stop whenever you like.",
  "Go gently this week, and if a breath feels like work, let it be a smaller one.",
  "I like you just as much on the tight days, and I will sit a little closer.",
  "Nothing needs fixing before you come, and it is always fine to stop and just sit with me.",
];

function isMostlyTight(counts: FeelingCounts): boolean {
  return counts.tight > counts.softer && 2 * counts.tight >= countAnswers(counts);
}

function getOpenings({ sessionCount, sessionCountsByWeekday }: WeekFacts): Variants {
  if (sessionCount === 1) {
    const weekday = spellWeekday(sessionCountsByWeekday.indexOf(1));
    return [
      `You came to breathe with me once last week, on ${weekday}, and I have thought about it since.`,
      `We had one visit last week, on ${weekday}, and one is plenty for a cat.`,
      `On ${weekday} you stopped and breathed with me, and that one visit made my week.`,
    ];
  }
  const times = spellTimes(sessionCount);
  return [
    `We sat down together ${times} last week.`,
    `You came to breathe with me ${times} last week, and I was awake for nearly all of it.`,
    `I counted ${spellNumber(sessionCount)} visits from you last week, and I am careful about counting.`,
    `Last week you put everything down ${times} to sit with me.`,
    `We listened to the waves together ${times} last week.`,
    `My notes for last week say ${spellNumber(sessionCount)} visits, just under the paw print.`,
    `You and I stopped the day ${times} last week, only to breathe.`,
  ];
}

function getSingleAnswerSentences({ sessionCount, total }: WeekFacts): Variants {
  const lead = sessionCount === 1 ? "Afterwards" : "The one time you told me,";
  if (total.softer > 0) {
    return [
      `${lead} you felt softer, and my tail curled with pride.`,
      `${lead} you felt softer, which is my favourite word.`,
    ];
  }
  if (total.same > 0) {
    return [
      `${lead} you felt about the same, and that is a perfectly good way to feel.`,
      `${lead} you felt much the same, as I do after most naps.`,
    ];
  }
  return [
    `${lead} you felt tight, and I am glad you said so.`,
    `${lead} you felt tight, and I wished I could climb into your lap.`,
  ];
}

/** "two of the five times you told me". */
function describeShare(counts: FeelingCounts, value: FeelingValue): string {
  const answerCount = countAnswers(counts);
  const answers = spellNumber(answerCount);
  if (counts[value] === answerCount) {
    return answerCount === 2 ? "both times you told me" : `all ${answers} times you told me`;
  }
  const count = answerCount > MAX_SPELLED_NUMBER ? counts[value] : spellNumber(counts[value]);
  return `${count} of the ${answers} times you told me`;
}

function getFeelingSentences(facts: WeekFacts): Variants {
  const { total } = facts;
  const answerCount = countAnswers(total);
  if (answerCount === 0) {
    return [
      "You kept how it felt to yourself, which any cat would respect.",
      "We did not talk about feelings, and the quiet suited me fine.",
    ];
  }
  if (answerCount === 1) return getSingleAnswerSentences(facts);

  if (isMostlyTight(total)) {
    const share = describeShare(total, "tight");
    return [
      `You felt tight ${share}, and I am glad you were honest with me.`,
      `It sounds like a heavy week, because you felt tight ${share}.`,
      `You felt tight ${share}, and still you came and sat with me.`,
    ];
  }
  if (total.softer === 0) {
    const share = describeShare(total, "same");
    return [
      `You felt the same ${share}, and sitting together counts anyway.`,
      `You felt the same ${share}, and some weeks are like that.`,
    ];
  }
  const share = describeShare(total, "softer");
  return [
    `You felt softer ${share}, and I purred about it.`,
    `You came away softer ${share}.`,
    `You felt softer ${share}, and I take only a little of the credit.`,
    `You left feeling softer ${share}, which made my ears go up.`,
  ];
}

function getClosings({ total, sessionCountsByWeekday, windDownCount }: WeekFacts): Variants {
  if (isMostlyTight(total)) return COMFORTING_CLOSINGS;

  const closings: Variants = [...FOND_CLOSINGS];
  const highestCount = Math.max(...sessionCountsByWeekday);
  const busiestIndex = sessionCountsByWeekday.indexOf(highestCount);
  if (highestCount > 1 && busiestIndex === sessionCountsByWeekday.lastIndexOf(highestCount)) {
    const weekday = spellWeekday(busiestIndex);
    closings.push(
      `${weekday} was my favourite, with ${spellNumber(highestCount)} visits.`,
      `On ${weekday} you came ${spellTimes(highestCount)}, and I was smug all evening.`,
    );
  }
  if (windDownCount > 0) {
    closings.push(`We wound down together ${spellTimes(windDownCount)}, and I fell asleep first.`);
  }
  if (!sessionCountsByWeekday.includes(0)) {
    closings.push("I saw you on all seven days, which is even more often than I saw the sun.");
  }
  return closings;
}

export function getShortLetterSentences(facts: WeekFacts): Variants[] {
  return [getOpenings(facts), getFeelingSentences(facts), getClosings(facts)];
}
