/** Renders each file of assets/sounds whose path contains the first argument, or all of them. */
import { mkdirSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { renderSoundFile, SOUND_FILES } from "./sounds/soundFiles";

const OUTPUT_DIRECTORY = "assets/sounds";

const pathFilter = process.argv[2] ?? "";
const soundFiles = SOUND_FILES.filter(({ path }) => path.includes(pathFilter));
if (soundFiles.length === 0) {
  const paths = SOUND_FILES.map(({ path }) => path).join(", ");
  console.error(`No sound file matches "${pathFilter}". The files are: ${paths}`);
  process.exitCode = 1;
}

for (const soundFile of soundFiles) {
  const outputPath = join(OUTPUT_DIRECTORY, soundFile.path);
  const bytes = renderSoundFile(soundFile);
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, bytes);
  console.log(`${outputPath}: ${bytes.length} bytes`);
}
