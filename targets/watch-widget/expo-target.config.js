// This directory has to sort after `watch`, or the complication is embedded in the phone app.
const { darkColors } = require('../../app/config/colors');

const { teamA, teamBText } = darkColors;

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'RallylineComplication',
  displayName: config.name,
  bundleIdentifier: '.watchkitapp.complication',
  deploymentTarget: '10.0',
  colors: { $accent: darkColors.accent, teamA, teamBText },
  entitlements: {
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
