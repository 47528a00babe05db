import { TONES } from "@/src/components/tones";

import { DARK_COLORS, LIGHT_COLORS, WIND_DOWN_COLORS } from "../colors";

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...["onSurface", "onSurfaceVariant", "primary", "error"].flatMap((content) => [
    { content, background: "background" },
    { content, background: "surface" },
  ]),
  { content: "onPrimary", background: "primary" },
  { content: "inverseOnSurface", background: "inverseSurface" },
  ...Object.values(TONES),
];

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s theme", (_name, colors) => {
  it.each(TEXT_PAIRS)(
    "gives $content on $background a contrast of 4.5",
    ({ content, background }) => {
      expect(getContrast(colors[content], colors[background])).toBeGreaterThan(MIN_TEXT_CONTRAST);
    },
  );
});

it("gives Wind down's text a contrast of 4.5", () => {
  const { text, background } = WIND_DOWN_COLORS;

  expect(getContrast(text, background)).toBeGreaterThan(MIN_TEXT_CONTRAST);
});
