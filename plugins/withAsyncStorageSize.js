const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises the size limit of AsyncStorage's Android database from its default of 6 MB. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(megabytes) },
    ];
    return mod;
  });
};
