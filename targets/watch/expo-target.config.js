// app.config.ts has registered the TypeScript loader by the time this file is read.
const { darkColors } = require('../../app/config/colors');

const { teamA, onTeamA, teamB, onTeamB, teamBText, accentText, raised, textMuted } = darkColors;

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'RallylineWatch',
  displayName: config.name,
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/watch-icon.png',
  frameworks: ['HealthKit', 'WatchConnectivity', 'WidgetKit'],
  colors: {
    $accent: darkColors.accent,
    teamA,
    onTeamA,
    teamB,
    onTeamB,
    teamBText,
    accentText,
    raised,
    textMuted,
  },
  entitlements: {
    'com.apple.developer.healthkit': true,
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
