const SkiaEnvironment = require('@shopify/react-native-skia/jestEnv.js');
const withTimeZoneControl = require('./withTimeZoneControl');

module.exports = withTimeZoneControl(SkiaEnvironment);
