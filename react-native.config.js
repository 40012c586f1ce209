module.exports = {
  dependencies: {
    // The package's Android module is an unfinished template that does not implement its own spec.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
