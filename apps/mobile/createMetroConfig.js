const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // With `inlineRequires`, a module is evaluated on first use, so start-up skips the unopened screens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withNativeWind(config, {
    input: require.resolve("./src/theme/global.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
