import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

interface AsyncStorageSizeOptions {
  sizeInMegabytes: number;
}

/** Sets the size at which AsyncStorage refuses writes. Its default is 6 MB. */
const withAsyncStorageSize: ConfigPlugin<AsyncStorageSizeOptions> = (config, { sizeInMegabytes }) =>
  withGradleProperties(config, (mod) => ({
    ...mod,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    ),
  }));

export default withAsyncStorageSize;
