import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';
import type { MatchView } from '../../../models/matches';
import { getSetWinner, type Team } from '../../../models/scoring';

/** Without it, Excel reads the file in a legacy encoding and breaks accents. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula in text that has a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const SET_INDEXES = [1, 2, 3, 4, 5];

type Translate = TFunction<'account'>;

/** Spreadsheets expect semicolons in regions that write decimals with a comma. */
export function getCsvDelimiter(deviceLanguageTag: string | undefined): string {
  return new Intl.NumberFormat(deviceLanguageTag).format(0.5).includes(',') ? ';' : ',';
}

function createHeader(t: Translate): string[] {
  return [
    t('csv.date'),
    t('csv.team'),
    t('csv.opponent'),
    t('csv.result'),
    t('csv.setsWon'),
    t('csv.setsLost'),
    ...SET_INDEXES.flatMap((index) => [
      t('csv.pointsFor', { index }),
      t('csv.pointsAgainst', { index }),
    ]),
    t('csv.venue'),
    t('csv.goals'),
    t('csv.notes'),
  ];
}

/** Each score has its own column, because a spreadsheet turns "3-1" into a date. */
function createRow(match: MatchView, t: Translate): (string | number | null | undefined)[] {
  const countSets = (team: Team) => match.sets.filter((set) => getSetWinner(set) === team).length;
  const results = { A: t('csv.win'), B: t('csv.loss') };
  return [
    format(match.startedAt, 'yyyy-MM-dd HH:mm'),
    match.teamAName,
    match.opponent,
    match.winner ? results[match.winner] : t('csv.unfinished'),
    countSets('A'),
    countSets('B'),
    ...SET_INDEXES.flatMap((index) => [
      match.sets[index - 1]?.pointsA,
      match.sets[index - 1]?.pointsB,
    ]),
    match.venueText,
    match.goals,
    match.notes,
  ];
}

export function createMatchCsv(
  matches: readonly MatchView[],
  delimiter: string,
  t: Translate,
): string {
  const rows = [createHeader(t), ...matches.map((match) => createRow(match, t))];
  return BYTE_ORDER_MARK + unparse(rows, { delimiter, escapeFormulae: FORMULA_PATTERN });
}
