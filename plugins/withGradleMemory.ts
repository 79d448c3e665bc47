import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const JVM_ARGUMENTS = '-Xmx4096m -XX:MaxMetaspaceSize=1536m';

/** The lint pass of a release build can exhaust the template's 512 MB of metaspace. */
const withGradleMemory: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => ({
    ...mod,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'org.gradle.jvmargs',
      JVM_ARGUMENTS,
    ),
  }));

export default withGradleMemory;
