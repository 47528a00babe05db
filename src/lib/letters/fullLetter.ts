/** The paragraphs that Plus adds: best pattern, best hour and the change from the week before. */
import { countAnswers, formatSofterCount, getSofterPercent } from "@/src/lib/journey/feelingCounts";
import { getBestOption, MIN_RANKED_ANSWERS, rankOptions } from "@/src/lib/journey/rankOptions";
import type { FeelingSummary } from "@/src/lib/journey/summarizeFeelings";

import { spellHour, spellNumber, spellPattern, type Variants } from "./wording";

export function getBestOptionSentences({ byPatternId, byHour }: FeelingSummary): Variants[] {
  const pattern = getBestOption(rankOptions(byPatternId));
  const hour = getBestOption(rankOptions(byHour));
  if (!pattern && !hour) {
    return [
      [
        "No pattern or hour stood out this time, and I would rather wait than guess.",
        "I cannot name a best pattern or hour for this week, but I am good at watching and waiting.",
        "I looked under everything for a best pattern and a calmest hour, and found only a sock.",
      ],
    ];
  }

  const sentences: Variants[] = [];
  if (pattern) {
    const name = spellPattern(pattern.key);
    const count = formatSofterCount(pattern.counts);
    sentences.push([
      `So far my pick is ${name}, which left you softer ${count} times.`,
      `If I had to choose a pattern so far, I would sit on ${name}: softer ${count} times.`,
      `The kindest pattern so far was ${name}, with ${count} answers softer.`,
    ]);
  } else {
    sentences.push(["No pattern stood out this time."]);
  }
  if (hour) {
    const time = spellHour(hour.key);
    const count = formatSofterCount(hour.counts);
    sentences.push([
      `Your calmest hour so far began at ${time} (${count} softer), a fine time for a nap.`,
      `The hour from ${time} has suited you so far, with ${count} softer.`,
      `I have my eye on ${time}, your calmest hour so far at ${count} softer.`,
      `As for hours, ${time} is my favourite so far (${count} softer).`,
    ]);
  } else {
    sentences.push([
      "No hour stood out, so I shall go on napping through all of them.",
      "I am still sniffing out your calmest hour.",
    ]);
  }
  return sentences;
}

function getCountChangeSentences(sessionCount: number, previousCount: number): Variants {
  if (previousCount === 0) {
    return [
      "I have no visits from the week before to compare, so this page is a fresh one.",
      "My notes for the week before are blank, which made this one all the nicer to write.",
    ];
  }
  const difference = Math.abs(sessionCount - previousCount);
  const amount = spellNumber(difference);
  const visits = difference === 1 ? "visit" : "visits";
  if (sessionCount > previousCount) {
    return [
      `You paid me ${amount} more ${visits} than the week before, not that I sit by the door.`,
      `That was ${amount} more ${visits} than the week before, and I noticed.`,
      `With ${amount} more ${visits} than the week before, I feel thoroughly spoiled.`,
    ];
  }
  if (sessionCount < previousCount) {
    return [
      `We had ${amount} ${visits} fewer than the week before, and that is fine, for tides go out too.`,
      `It was ${amount} ${visits} quieter than the week before, so I caught up on my sleep.`,
      `That was ${amount} ${visits} fewer than the week before, and every bit as welcome.`,
    ];
  }
  return [
    "You came exactly as often as the week before, and you know how I love a routine.",
    "We matched the week before, visit for visit.",
  ];
}

export function getChangeSentences(week: FeelingSummary, previous: FeelingSummary): Variants[] {
  const sentences = [getCountChangeSentences(week.sessionCount, previous.sessionCount)];
  if (Math.min(countAnswers(week.total), countAnswers(previous.total)) < MIN_RANKED_ANSWERS) {
    return sentences;
  }

  const percent = getSofterPercent(week.total);
  const previousPercent = getSofterPercent(previous.total);
  const change = `from ${previousPercent}% to ${percent}%`;
  if (percent > previousPercent) {
    sentences.push([
      `Your softer answers rose ${change}.`,
      `Softer went ${change} of your answers, and I had a long, pleased stretch.`,
    ]);
  } else if (percent < previousPercent) {
    sentences.push([
      `Softer went ${change} of your answers, and weeks are allowed to differ.`,
      `Your softer answers went ${change}, and I am just as fond of you.`,
    ]);
  } else if (percent > 0) {
    sentences.push([`Your softer answers stayed at ${percent}%.`]);
  }
  return sentences;
}
