const { version } = require('../package.json');

// Only what Metro needs. A phone runs this entry inside a development build of the real app.
module.exports = {
  name: 'Muster',
  slug: 'muster',
  version,
  scheme: 'muster',
  platforms: ['web', 'ios', 'android'],
  userInterfaceStyle: 'dark',
  experiments: { reactCompiler: true },
  web: { output: 'single', favicon: '../assets/brand/favicon.png' },
};
