import { FAQ_TOPICS, getFaqEntries } from "../faq/topics";
import type { FaqDevice } from "../faq/types";

const DEVICES: FaqDevice[] = [
  { platform: "ios", kind: "phone" },
  { platform: "ios", kind: "tablet" },
  { platform: "ios", kind: "desktop" },
  { platform: "android", kind: "phone" },
  { platform: "web", kind: "desktop" },
];

function getEntries(device: FaqDevice) {
  return FAQ_TOPICS.flatMap((topic) => getFaqEntries(topic, device));
}

describe("the FAQ", () => {
  it.each(DEVICES)("has entries in each topic on $platform $kind", (device) => {
    expect(FAQ_TOPICS.filter((topic) => getFaqEntries(topic, device).length === 0)).toEqual([]);
  });

  it.each(DEVICES)("asks each question once on $platform $kind", (device) => {
    const questions = getEntries(device).map(({ question }) => question);

    expect(questions).toEqual([...new Set(questions)]);
  });

  it("gives no iOS instructions on Android", () => {
    const entries = getEntries({ platform: "android", kind: "phone" });

    expect(JSON.stringify(entries)).not.toMatch(/Siri|Focus|Action button|Apple Health/);
  });
});
