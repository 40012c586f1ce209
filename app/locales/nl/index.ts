import account from './account.json';
import common from './common.json';
import community from './community.json';
import courts from './courts.json';
import home from './home.json';
import leagues from './leagues.json';
import logbook from './logbook.json';
import matches from './matches.json';
import native from './native.json';
import notifications from './notifications.json';
import pass from './pass.json';
import scoring from './scoring.json';
import sharing from './sharing.json';
import stats from './stats.json';

export const nl = {
  common,
  home,
  scoring,
  matches,
  account,
  pass,
  sharing,
  courts,
  logbook,
  stats,
  leagues,
  community,
  notifications,
  native,
};
