const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android's AsyncStorage holds 6 MB unless this Gradle property says otherwise. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((item) => item.key !== key);
    mod.modResults = [...others, { type: 'property', key, value: String(megabytes) }];
    return mod;
  });
