const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@iconify-icons",
  "@reduxjs/toolkit",
  "color",
  "immer",
  "react-redux",
  "uuid",
];

const sharedConfig = {
  modulePathIgnorePatterns: ["<rootDir>/(build|dist|server|ios|android)/"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`],
  setupFilesAfterEnv: ["<rootDir>/test/setupTimeZone.ts"],
};

const NATIVE_SERVICE_TESTS = "<rootDir>/src/services/native/**/*.test.ts";

function createNativeProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: [...sharedConfig.setupFilesAfterEnv, "<rootDir>/test/setupNative.ts"],
    testMatch,
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: "100%",
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...sharedConfig,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/src/services/native/"],
    },
    createNativeProject("ios", ["<rootDir>/**/!(*.android).test.tsx", NATIVE_SERVICE_TESTS]),
    createNativeProject("android", [
      "<rootDir>/test/acceptance/*.test.tsx",
      "<rootDir>/**/*.android.test.tsx",
      NATIVE_SERVICE_TESTS,
    ]),
  ],
};
