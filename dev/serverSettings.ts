export const DEV_SERVER_PORT = 8000;

/** Returns the server's environment: development values for each setting that is not set. */
export function getServerEnvironment(): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: "postgresql://purrtide:purrtide@localhost:5432/purrtide",
    SIGNING_KEY: "development-signing-key-never-for-production",
    CORS_ORIGINS: "*",
    ...process.env,
  };
}
