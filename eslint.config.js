const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const TEST_FILES = ["**/__tests__/**", "test/**", "e2e/**"];

const DEV_CODE = { regex: "^@/(dev|test)/", message: "Only tests import from dev/ and test/." };
const DATE_FNS_INDEX = { regex: "^date-fns$", message: "Import by subpath: date-fns/addDays." };
const SCREENS = { regex: "^@/src/app/", message: "Only the entries import from src/app/." };
const USER_INTERFACE = {
  regex: "^@/src/(components|hooks)/",
  message: "Components and hooks belong to the user interface.",
};
const STORE = { regex: "^@/src/store/", message: "The store is above this layer." };
const SERVICES = { regex: "^@/src/services/", message: "Services are above this layer." };
const SERVICE_IMPLEMENTATIONS = {
  regex: "^@/src/services/(native|web)/",
  message: "Use the service's interface. The entry supplies the implementation.",
};
const PLATFORM = {
  regex: "^(react|react-native.*|expo.*|@react-.*)(/|$)",
  message: "This layer is independent of React and the platform.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: [DEV_CODE, DATE_FNS_INDEX, ...patterns] }],
    },
  };
}

module.exports = defineConfig([
  { ignores: ["build", "dist", "ios", "android", "server", "**/.expo", "**/*.generated.ts"] },
  expoConfig,
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  { linterOptions: { reportUnusedDisableDirectives: "error" } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  restrictImports(["index.*.tsx"], []),
  restrictImports(["src/app/**"], [SERVICE_IMPLEMENTATIONS]),
  restrictImports(["src/{components,hooks,ui}/**"], [SCREENS, SERVICE_IMPLEMENTATIONS]),
  restrictImports(["src/store/**"], [SCREENS, USER_INTERFACE, SERVICE_IMPLEMENTATIONS, PLATFORM]),
  restrictImports(["src/{services,widgets}/**"], [SCREENS, USER_INTERFACE, STORE]),
  restrictImports(["src/{lib,constants}/**"], [SCREENS, USER_INTERFACE, STORE, SERVICES, PLATFORM]),
  {
    files: ["src/**"],
    ignores: ["src/services/web/**", ...TEST_FILES],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", "window", "document", "navigator", "localStorage"],
    },
  },
]);
