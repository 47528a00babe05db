import { getGreeting, isNightTime } from "../greeting";

function parseLocalTime(time: string, date = "2027-01-11"): number {
  return new Date(`${date}T${time}:00`).getTime();
}

describe("getGreeting", () => {
  it.each([
    ["04:59", "Good night"],
    ["05:00", "Good morning"],
    ["11:59", "Good morning"],
    ["12:00", "Good afternoon"],
    ["16:59", "Good afternoon"],
    ["17:00", "Good evening"],
    ["21:59", "Good evening"],
    ["22:00", "Good night"],
  ])("at %s has the title %s", (time, expectedTitle) => {
    expect(getGreeting(parseLocalTime(time), "Miso").title).toBe(expectedTitle);
  });

  it("starts the message with the cat's name", () => {
    expect(getGreeting(parseLocalTime("10:12"), "Miso").message).toBe(
      "Miso saved you the sunny spot.",
    );
  });

  it("uses another message on the next day", () => {
    expect(getGreeting(parseLocalTime("10:12", "2027-01-12"), "Miso").message).toBe(
      "Miso has had a long stretch.",
    );
  });
});

describe("isNightTime", () => {
  it.each([
    ["05:59", true],
    ["06:00", false],
    ["18:59", false],
    ["19:00", true],
  ])("at %s returns %s", (time, expected) => {
    expect(isNightTime(parseLocalTime(time))).toBe(expected);
  });
});
