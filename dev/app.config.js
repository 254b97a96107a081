const { name, slug, version, orientation, userInterfaceStyle, extra } = require('../app.config');

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: ['ios', 'android', 'web'],
  experiments: { reactCompiler: true },
};
