const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  web,
} = require('../app.config');

// Config plugins and store identifiers apply only to native builds, which use the root config.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  icon: '../assets/icon.png',
  web: { ...web, favicon: '../assets/icon-small.png' },
};
