const { existsSync } = require("node:fs");
const { join } = require("node:path");

/** @param {string} file */
const ifPresent = (file) => (existsSync(join(__dirname, file)) ? file : undefined);

/** Firebase's settings, for each platform on which whoever builds the app has put them here. */
module.exports = {
  ios: ifPresent("./GoogleService-Info.plist"),
  android: ifPresent("./google-services.json"),
};
