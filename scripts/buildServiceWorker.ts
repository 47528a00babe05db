import path from "node:path";

import { build } from "esbuild";
import { getManifest } from "workbox-build";

const MAX_PRECACHED_FILE_BYTES = 8 * 1024 * 1024;
const CONTENT_HASH = /[.-][0-9a-f]{32}\./;

/** Writes service-worker.js, which precaches each other file in `exportDirectory`. */
export async function buildServiceWorker(exportDirectory: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: exportDirectory,
    globPatterns: ["**/*"],
    // Replaces the default, which would skip the fonts under assets/node_modules.
    globIgnores: ["service-worker.js", "metadata.json"],
    dontCacheBustURLsMatching: CONTENT_HASH,
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));

  await build({
    entryPoints: ["src/services/web/serviceWorker.ts"],
    outfile: path.join(exportDirectory, "service-worker.js"),
    bundle: true,
    minify: true,
    define: { PRECACHE_ENTRIES: JSON.stringify(manifestEntries) },
  });
}
