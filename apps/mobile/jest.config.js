const ES_MODULE_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "@react-navigation",
  "expo.*",
  "@expo.*",
  "@shopify/flash-list",
  "@reduxjs/toolkit",
  "immer",
  "react-redux",
  "standard-navigation",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      "\\.[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"], caller: { name: "metro", platform } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
    setupFilesAfterEnv: ["<rootDir>/jest.setup.ts"],
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 60_000,
  // On a loaded machine, a worker with no open handle takes longer than the default 500 ms to terminate.
  workerGracefulExitTimeout: 5_000,
};
