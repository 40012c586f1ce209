import { StyleSheet, View } from 'react-native';

import { deriveMatchState, type MatchLog } from '../../../models/scoring';
import { deriveLeadsBySet } from '../../../models/summary/leads';
import { Text } from '../common';
import { LeadBars } from '../home/LeadBars';

const SET_GAP = 10;

interface ShareCardLeadsProps {
  log: MatchLog;
  width: number;
  barsHeight: number;
}

/** The lead in every set, side by side on one scale, with each set's score below. */
export function ShareCardLeads({ log, width, barsHeight }: ShareCardLeadsProps) {
  const leadsBySet = deriveLeadsBySet(log);
  const sets = deriveMatchState(log).sets.slice(0, Math.max(1, leadsBySet.length));
  const setWidth = (width - SET_GAP * (sets.length - 1)) / sets.length;
  const scaleLeads = leadsBySet.flat();

  return (
    <View style={styles.sets}>
      {sets.map(({ index, pointsA, pointsB, finished }) => (
        <View key={index} style={styles.set}>
          <LeadBars
            leads={leadsBySet[index - 1] ?? []}
            scaleLeads={scaleLeads}
            width={setWidth}
            height={barsHeight}
          />
          <Text {...SCORE_TEXT} color="textMuted">
            <Text {...SCORE_TEXT} color={finished && pointsA > pointsB ? 'accentText' : 'text'}>
              {pointsA}
            </Text>
            –
            <Text {...SCORE_TEXT} color={finished && pointsB > pointsA ? 'teamBText' : 'text'}>
              {pointsB}
            </Text>
          </Text>
        </View>
      ))}
    </View>
  );
}

const SCORE_TEXT = { variant: 'number', size: 19, allowFontScaling: false } as const;

const styles = StyleSheet.create({
  sets: { flexDirection: 'row', gap: SET_GAP },
  set: { alignItems: 'center', gap: 6 },
});
