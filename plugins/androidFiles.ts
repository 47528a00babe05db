import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import { type ConfigPlugin, withDangerousMod } from "expo/config-plugins";

/** File contents by path, relative to android/app/src/main. */
export type AndroidFiles = Record<string, string | Buffer>;

export const withAndroidFiles: ConfigPlugin<(projectRoot: string) => AndroidFiles> = (
  config,
  createFiles,
) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      for (const [relativePath, contents] of Object.entries(createFiles(projectRoot))) {
        const filePath = path.join(platformProjectRoot, "app/src/main", relativePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, contents);
      }
      return modConfig;
    },
  ]);
