import { summarizeFeelings } from "@/src/lib/journey/summarizeFeelings";
import type { HistoryEntry } from "@/src/lib/records/historyEntry";

import { getBestOptionSentences, getChangeSentences } from "./fullLetter";
import { getShortLetterSentences } from "./shortLetter";
import { getWeekFacts } from "./weekFacts";
import { PARAGRAPH_SEPARATOR, pickVariant, type Variants } from "./wording";

const EMPTY_WEEK_SHORT_LETTERS: Variants = [
  "It was a quiet week here, and quiet is one of my specialities. Whenever you feel like three breaths, I will be on the cushion.",
  "We had no visits last week, and you owe me nothing at all. I hope something was kind to you out there. Your spot is still warm.",
  "Last week I mostly watched the window and thought fondly of you. There is nothing to catch up on. Come as you are, when you like.",
  "The waves came in and went out all week, and I supervised. They will keep until you want them, and so will I.",
  "I took last week off too, and I recommend it. When you would like some company, one slow breath is enough to start.",
];

const EMPTY_WEEK_POSTSCRIPTS: Variants = [
  "With no patterns or hours to report, here is my own news: the sunbeam has moved, and I have moved with it.",
  "I have no numbers for you this time, so I counted my naps instead. I fell asleep before the end.",
  "There are no patterns or hours to compare, so I sat on the notebook. It is an excellent notebook.",
];

/** Returns the full letter about `weekNumber`. The order of the entries has no effect. */
export function generateLetterText(
  weekNumber: number,
  entries: HistoryEntry[],
  previousEntries: HistoryEntry[],
): string {
  const facts = getWeekFacts(weekNumber, entries);
  const paragraphs =
    entries.length === 0
      ? [[EMPTY_WEEK_SHORT_LETTERS], [EMPTY_WEEK_POSTSCRIPTS]]
      : [
          getShortLetterSentences(facts),
          getBestOptionSentences(facts),
          getChangeSentences(facts, summarizeFeelings(previousEntries)),
        ];
  return paragraphs
    .map((sentences) => sentences.map((variants) => pickVariant(variants, weekNumber)).join(" "))
    .join(PARAGRAPH_SEPARATOR);
}
