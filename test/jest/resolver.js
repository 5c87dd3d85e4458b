const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Gesture Handler's mocks replace its source files, so it must resolve to them, as it does in Metro.
function selectEntryPoint(packageJson) {
  return packageJson.name === 'react-native-gesture-handler'
    ? {...packageJson, main: packageJson['react-native']}
    : packageJson;
}

module.exports = (request, options) =>
  resolveWithReanimated(request, {...options, packageFilter: selectEntryPoint});
