const SkiaEnvironment = require('@shopify/react-native-skia/jestEnv.js').default;
const withTimeZoneControl = require('./withTimeZoneControl');

module.exports = withTimeZoneControl(SkiaEnvironment);
