const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 8090);

export const PORTS = { dev: BASE_PORT, desktop: BASE_PORT + 1, api: BASE_PORT + 2 };

export const URLS = {
  dev: `http://localhost:${PORTS.dev}`,
  desktop: `http://localhost:${PORTS.desktop}`,
  api: `http://127.0.0.1:${PORTS.api}`,
};

export const EXPORT_DIRECTORIES = { dev: "build/e2e/dev", desktop: "build/e2e/desktop" };
