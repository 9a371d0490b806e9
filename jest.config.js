const { engines } = require("./package.json");

// On an older Node, each test that uses node:sqlite would fail with an error of its own.
const minNodeVersion = parseInt(engines.node.replace(">=", ""), 10);
if (parseInt(process.versions.node, 10) < minNodeVersion) {
  console.error(`The tests need Node ${minNodeVersion} or later, and this is ${process.version}.`);
  process.exit(1);
}

// Packages whose entry is untranspiled source or an ES module.
const transformedPackages = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@reduxjs/toolkit",
  "react-redux",
  "immer",
  "d3-polygon",
  "fast-check",
  "pure-rand",
];

const sharedConfig = {
  // A preset's own transform is merged with this one, and omits .mjs files.
  transform: { "\\.mjs$": "babel-jest" },
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/support/$1" },
  modulePathIgnorePatterns: ["<rootDir>/(dev/)?dist/"],
  transformIgnorePatterns: [`/node_modules/(?!${transformedPackages.join("|")})`],
};

// jest-expo warns on load about a default of transformIgnorePatterns that sharedConfig replaces.
const { warn } = console;
console.warn = (message) => message.includes("transformIgnorePatterns") || warn(message);
require("jest-expo/jest-preset");
console.warn = warn;

function createNativeProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-reanimated/jest/resolver",
    testMatch: ["<rootDir>/{src,test}/**/*.test.tsx", "<rootDir>/src/api/device/**/*.test.ts"],
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      "\\.css$": "<rootDir>/test/setup/emptyModule.js",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/test/setup/failOnConsole.ts",
      "<rootDir>/test/setup/nativeModules.ts",
    ],
  };
}

const unitProject = {
  ...sharedConfig,
  displayName: "unit",
  transform: { "\\.(m?js|tsx?)$": "babel-jest" },
  testMatch: ["<rootDir>/**/*.test.ts"],
  testPathIgnorePatterns: ["/node_modules/", "<rootDir>/src/api/device/"],
  setupFilesAfterEnv: ["<rootDir>/test/setup/failOnConsole.ts"],
};

module.exports = {
  projects: [unitProject, createNativeProject("ios"), createNativeProject("android")],
  // The default leaves one core idle, which doubles the time on two cores.
  maxWorkers: "100%",
  // A worker keeps each test file's copy of React Native, and frees it too slowly to exit in 0.5 s.
  workerIdleMemoryLimit: "1GB",
  workerGracefulExitTimeout: 5000,
  // The first render of App in a cold run transpiles React Native.
  testTimeout: 120_000,
};
