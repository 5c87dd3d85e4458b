const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Gesture Handler's mocks replace its source files, so it must resolve to them, as it does in Metro.
function selectEntryPoint(packageJson) {
  return packageJson['react-native']
    ? {...packageJson, main: packageJson['react-native']}
    : packageJson;
}

module.exports = (request, options) =>
  resolveWithReanimated(
    request,
    request.startsWith('react-native-gesture-handler')
      ? {...options, packageFilter: selectEntryPoint}
      : options,
  );
