const resolveWorklets = require('react-native-worklets/jest/resolver');

const NODE_PACKAGE_PATTERN =
  /(^|node_modules\/)(@firebase|firebase|@grpc|@google-cloud|google-|gaxios|jose|jwks-rsa|uuid|protobufjs)/;

/** Firebase talks to the emulators through its Node builds; only Auth keeps its phone build. */
module.exports = (request, options) => {
  if (request === '@firebase/auth') {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['react-native', 'require'],
    });
  }
  if (NODE_PACKAGE_PATTERN.test(request) || NODE_PACKAGE_PATTERN.test(options.basedir)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  if (/^react-native-gesture-handler(\/ReanimatedSwipeable)?$/.test(request)) {
    // Like Metro, take the package's source: its prebuilt files lose their worklets.
    const packageFilter = (manifest) => ({ ...manifest, main: manifest['react-native'] });
    return options.defaultResolver(request, { ...options, packageFilter });
  }
  return resolveWorklets(request, options);
};
