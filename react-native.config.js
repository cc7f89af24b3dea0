module.exports = {
  dependencies: {
    // Its Android module fails on Android 13 and later, so Android mails through react-native-share.
    'react-native-mail': { platforms: { android: null } },
  },
};
