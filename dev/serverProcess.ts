import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import { getServerEnvironment } from "./serverSettings";

export const SERVER_DIRECTORY = path.resolve("server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");

/** Returns a one-line description with the fix if the server's packages are not installed. */
export function getVirtualEnvironmentError(): string | null {
  if (existsSync(PYTHON_PATH)) return null;
  return "The server's packages are missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock";
}

/** Creates and migrates the database. On failure it returns the server's one-line description. */
export function prepareDatabase(environment = getServerEnvironment()): string | null {
  const { status, stderr } = spawnSync(PYTHON_PATH, ["-m", "purrtide_server.database.prepare"], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    encoding: "utf8",
  });
  return status === 0 ? null : stderr.trim();
}

export function getServerArguments(host: string, port: number): string[] {
  const application = "purrtide_server.app:create_app";
  return ["-m", "uvicorn", "--factory", application, "--host", host, "--port", String(port)];
}
