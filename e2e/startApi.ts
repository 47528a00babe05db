/** Runs the real server for the browser tests, on a database of its own. */
import { spawnSync } from "node:child_process";

import {
  getServerArguments,
  getVirtualEnvironmentError,
  prepareDatabase,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from "@/dev/serverProcess";
import { getServerEnvironment } from "@/dev/serverSettings";

import { PORTS } from "./support/addresses";

const databaseUrl = new URL(getServerEnvironment().DATABASE_URL);
databaseUrl.pathname += "_e2e";

const environment = {
  ...getServerEnvironment(),
  DATABASE_URL: databaseUrl.href,
  // The database outlives a run, and each run comes from the same address.
  REGISTRATIONS_PER_HOUR: "100000",
  LINK_ATTEMPTS_PER_HOUR: "100000",
};

const error = getVirtualEnvironmentError() ?? prepareDatabase(environment);
if (error) throw new Error(error);

spawnSync(PYTHON_PATH, [...getServerArguments("127.0.0.1", PORTS.api), "--log-level", "warning"], {
  cwd: SERVER_DIRECTORY,
  env: environment,
  stdio: "inherit",
});
