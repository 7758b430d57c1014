const { existsSync } = require('node:fs');
const path = require('node:path');

const hasIosFirebaseFile = existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  // Crashlytics's symbol upload phase fails an iOS build that has no Firebase file.
  dependencies: hasIosFirebaseFile
    ? {}
    : { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
