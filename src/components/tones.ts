import type { ColorName } from "@/src/ui/styles/colors";

/** Pairs of a container colour and the colour of text on it. */
export const TONES = {
  neutral: { background: "surfaceVariant", content: "onSurfaceVariant" },
  primary: { background: "primaryContainer", content: "onPrimaryContainer" },
  secondary: { background: "secondaryContainer", content: "onSecondaryContainer" },
  tertiary: { background: "tertiaryContainer", content: "onTertiaryContainer" },
  error: { background: "errorContainer", content: "onErrorContainer" },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
