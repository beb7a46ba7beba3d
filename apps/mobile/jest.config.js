const PUBLISHED_UNCOMPILED = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@shopify",
  "lucide-react-native",
  "standard-navigation",
];

const on = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/test"],
  testMatch,
  setupFilesAfterEnv: ["<rootDir>/test/support/nativeModules.ts"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!${PUBLISHED_UNCOMPILED.join("|")})`],
});

module.exports = {
  testTimeout: 120_000,
  // Tests that draw a screen run on both platforms. The rest do not differ.
  projects: [on("ios", ["**/*.test.ts?(x)"]), on("android", ["**/*.test.tsx"])],
};
