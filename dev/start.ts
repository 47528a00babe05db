/** Starts the sync server, if it can run, and the dev entry. Arguments go to `expo start`. */
import { spawn } from "node:child_process";

import {
  getServerArguments,
  getVirtualEnvironmentError,
  prepareDatabase,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from "./serverProcess";
import { DEV_SERVER_PORT, getServerEnvironment } from "./serverSettings";

function startServer(): void {
  const error = getVirtualEnvironmentError() ?? prepareDatabase();
  if (error) {
    console.warn(`Starting without cloud sync. ${error}`);
    return;
  }
  // Every interface, like Metro, so that a phone on the same network can connect.
  const serverArguments = getServerArguments("0.0.0.0", DEV_SERVER_PORT);
  const server = spawn(PYTHON_PATH, [...serverArguments, "--log-level", "warning"], {
    cwd: SERVER_DIRECTORY,
    env: getServerEnvironment(),
    stdio: ["ignore", "inherit", "inherit"],
  });
  process.on("exit", () => server.kill());
  console.log(`Sync server: http://localhost:${DEV_SERVER_PORT}`);
}

function startApp(): void {
  // Without --dev-client the QR code opens Expo Go, which lacks the app's native modules.
  const expoArguments = ["start", "dev", "--dev-client", "--offline", ...process.argv.slice(2)];
  const app = spawn("expo", expoArguments, {
    // Metro cannot serve a lazy bundle from outside its root, and src/ is outside dev/.
    env: { ...process.env, EXPO_NO_METRO_LAZY: "1" },
    stdio: "inherit",
  });
  app.on("exit", (exitCode) => process.exit(exitCode ?? 0));
  process.on("SIGTERM", () => app.kill());
}

startServer();
startApp();
