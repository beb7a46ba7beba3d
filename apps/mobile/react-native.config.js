const { ios, android } = require("./firebaseFiles");

// Firebase's native code fails a build that lacks its settings, so it is left out of those.
const platforms = { ...(!ios && { ios: null }), ...(!android && { android: null }) };

module.exports = {
  dependencies: {
    "@react-native-firebase/app": { platforms },
    "@react-native-firebase/crashlytics": { platforms },
  },
};
