import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Android's AsyncStorage stops at 6 MB by default, which a full catalogue and the cached reads would pass. */
const withStorageRoom: ConfigPlugin<number> = (config, megabytes) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });

export default withStorageRoom;
