import { answerFixtureResult } from './answerFixtureResult';
import { answerLeagueRequest } from './answerLeagueRequest';
import { confirmOverdueResults } from './confirmOverdueResults';
import { createLeague } from './createLeague';
import { deleteFixture } from './deleteFixture';
import { deleteLeague } from './deleteLeague';
import { findLeagues } from './findLeagues';
import { generateRoundRobin } from './generateRoundRobin';
import { joinLeague } from './joinLeague';
import { linkMatchToFixture } from './linkMatchToFixture';
import { removeLeagueMember } from './removeLeagueMember';
import { renameLeagueTeam } from './renameLeagueTeam';
import { renewLeagueCode } from './renewLeagueCode';
import { reportFixtureResult } from './reportFixtureResult';
import { saveFixture } from './saveFixture';
import { sendLeagueRequest } from './sendLeagueRequest';
import { startLeagueSeason } from './startLeagueSeason';
import { transferLeague } from './transferLeague';

export function createLeaguesFunctions() {
  return {
    answerFixtureResult,
    answerLeagueRequest,
    confirmOverdueResults,
    createLeague,
    deleteFixture,
    deleteLeague,
    findLeagues,
    generateRoundRobin,
    joinLeague,
    linkMatchToFixture,
    removeLeagueMember,
    renameLeagueTeam,
    renewLeagueCode,
    reportFixtureResult,
    saveFixture,
    sendLeagueRequest,
    startLeagueSeason,
    transferLeague,
  };
}
