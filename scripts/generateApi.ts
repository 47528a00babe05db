/**
 * Writes the server's OpenAPI document and the app's API types.
 * With `--check`, it writes nothing and fails if either file is stale.
 */
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

import openapiTypescript, { astToString } from "openapi-typescript";

import { getVirtualEnvironmentError, PYTHON_PATH, SERVER_DIRECTORY } from "@/dev/serverProcess";

const OPENAPI_PATH = "server/openapi.json";
const TYPES_PATH = "src/services/api/schema.generated.ts";
const TYPES_HEADER = `// Generated from ${OPENAPI_PATH} by \`npm run generate:api\`. Do not edit.\n\n`;

async function generateFiles(): Promise<Map<string, string>> {
  const document = execFileSync(PYTHON_PATH, ["-m", "purrtide_server.openapi"], {
    cwd: SERVER_DIRECTORY,
    encoding: "utf8",
  });
  const types = await openapiTypescript(document, { defaultNonNullable: false });
  return new Map([
    [OPENAPI_PATH, document],
    [TYPES_PATH, TYPES_HEADER + astToString(types)],
  ]);
}

async function main(): Promise<void> {
  const environmentError = getVirtualEnvironmentError();
  if (environmentError) throw new Error(environmentError);
  for (const [path, content] of await generateFiles()) {
    if (!process.argv.includes("--check")) {
      writeFileSync(path, content);
    } else if (!existsSync(path) || readFileSync(path, "utf8") !== content) {
      throw new Error(`${path} is stale. Run \`npm run generate:api\`.`);
    }
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
