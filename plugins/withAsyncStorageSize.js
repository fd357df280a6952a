const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** A limit, not an allocation. The default of 6 MB is less than one large imported deck. */
const DATABASE_SIZE_MB = 1024;

/** Raises the size limit of AsyncStorage's SQLite database on Android. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
