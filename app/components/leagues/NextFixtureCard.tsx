import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, useColors } from '../../config/theme';
import { usePlayableFixtures } from '../../hooks/leagues/useFixtureSetup';
import { useLeagueText } from '../../hooks/leagues/useLeagueText';
import { Icon, Text, Touchable } from '../common';
import { DateBlock } from './DateBlock';

const DAYS_PER_WEEK = 7;

function countDaysUntil(dueDate: string): number {
  return differenceInCalendarDays(parseISO(dueDate), new Date());
}

/** Shows the next fixture from today on, or else the latest one that is overdue. */
export function NextFixtureCard() {
  const { t } = useTranslation('leagues');
  const colors = useColors();
  const navigation = useNavigation();
  const { formatOwnFixture, formatSchedule } = useLeagueText();
  const playableFixtures = usePlayableFixtures();
  const next =
    playableFixtures.find(({ fixture }) => countDaysUntil(fixture.dueDate) >= 0) ??
    playableFixtures.at(-1);
  if (!next) return null;

  const dayCount = countDaysUntil(next.fixture.dueDate);
  const title = t(dayCount < 0 ? 'next.overdue' : 'next.title', { team: next.setup.teamBName });
  const subtitle = formatOwnFixture(next);
  return (
    <Touchable
      aria-label={[title, formatSchedule(next.fixture), subtitle].join(', ')}
      onPress={() => navigation.navigate('Fixture', next.setup.link)}
      style={[styles.card, { backgroundColor: colors.accentSurface }]}
    >
      <DateBlock
        dueDate={next.fixture.dueDate}
        caption={dayCount >= 0 && dayCount < DAYS_PER_WEEK ? 'weekday' : 'month'}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.medium,
  },
  texts: { flex: 1 },
});
