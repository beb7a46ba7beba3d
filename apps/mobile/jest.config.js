const UNCOMPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@shopify",
  "lucide-react-native",
  "standard-navigation",
];

// These contain Flow or rely on Expo's Babel plugins. SWC compiles all other files, many times faster.
const BABEL_PACKAGES = ["@?react-native/", "@react-native-community/datetimepicker", "@?expo", "jest-expo"];
const SWC_PATH = `^(?!.*/node_modules/(${BABEL_PACKAGES.join("|")})).*`;

function createSwcTransform(parser) {
  return ["@swc/jest", { jsc: { parser, target: "es2022", transform: { react: { runtime: "automatic" } } } }];
}

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test"],
    testMatch,
    setupFilesAfterEnv: ["<rootDir>/test/support/nativeModules.ts"],
    transform: {
      [`${SWC_PATH}\\.ts$`]: createSwcTransform({ syntax: "typescript" }),
      [`${SWC_PATH}\\.tsx$`]: createSwcTransform({ syntax: "typescript", tsx: true }),
      [`${SWC_PATH}\\.m?js$`]: createSwcTransform({ syntax: "ecmascript", jsx: true }),
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  maxWorkers: 2,
  testTimeout: 120_000,
  // Tests that render (.tsx) run on both platforms. The others have no platform-specific code.
  projects: [createProject("ios", ["**/*.test.ts?(x)"]), createProject("android", ["**/*.test.tsx"])],
};
