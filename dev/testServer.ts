/** Runs the server's tests against DATABASE_URL, or against the development database server. */
import { spawnSync } from "node:child_process";

import { getVirtualEnvironmentError, PYTHON_PATH, SERVER_DIRECTORY } from "./serverProcess";
import { getServerEnvironment } from "./serverSettings";

const error = getVirtualEnvironmentError();
if (error) {
  console.error(error);
  process.exit(1);
}

const { status } = spawnSync(PYTHON_PATH, ["-m", "pytest", ...process.argv.slice(2)], {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, DATABASE_URL: getServerEnvironment().DATABASE_URL },
  stdio: "inherit",
});
process.exit(status ?? 1);
