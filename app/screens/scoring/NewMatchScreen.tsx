import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { matchFormatSchema, TEAMS } from '../../../models/scoring';
import { Button, Chip, Screen, SegmentedControl, Text } from '../../components/common';
import { FixtureField } from '../../components/leagues/FixtureField';
import { FreeMatchesNotice } from '../../components/pass/FreeMatchesNotice';
import { NewMatchOptions } from '../../components/scoring/NewMatchOptions';
import { TeamChoice } from '../../components/scoring/TeamChoice';
import { TeamNameField } from '../../components/scoring/TeamNameField';
import { sizes } from '../../config/theme';
import { useNewMatchForm } from '../../hooks/scoring/useNewMatchForm';
import type { ScreenProps } from '../../navigation/params';

export function NewMatchScreen({ route: { params } }: ScreenProps<'NewMatch'>) {
  const { t } = useTranslation('scoring');
  const {
    form: { control, setValue },
    defaultNames,
    recentOpponents,
    fixture,
    setFixture,
    submitForm,
  } = useNewMatchForm(params ?? {});
  const [teamAName, teamBName] = useWatch({ control, name: ['teamAName', 'teamBName'] });
  const { field: format } = useController({ control, name: 'format' });
  const { field: firstServer } = useController({ control, name: 'firstServer' });
  const names = { A: teamAName.trim() || defaultNames.A, B: teamBName.trim() || defaultNames.B };

  return (
    <Screen
      title={t('newMatch.title')}
      footer={<Button label={t('newMatch.start')} icon="play" onPress={submitForm} />}
    >
      <View style={styles.group}>
        {TEAMS.map((team) => (
          <TeamNameField
            key={team}
            control={control}
            team={team}
            defaultName={defaultNames[team]}
          />
        ))}
        {recentOpponents.length > 0 && (
          <ScrollView
            horizontal
            aria-label={t('newMatch.recentOpponents')}
            role="radiogroup"
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.chipRow}
            contentContainerStyle={styles.chips}
          >
            {recentOpponents.map((name) => (
              <Chip
                key={name}
                role="radio"
                icon="time-outline"
                label={name}
                aria-label={`${t('newMatch.opposingTeam')}: ${name}`}
                isSelected={name === names.B}
                onPress={() => setValue('teamBName', name, { shouldValidate: true })}
              />
            ))}
          </ScrollView>
        )}
      </View>

      <FixtureField value={fixture?.link ?? null} onChange={setFixture} />

      <View style={styles.field}>
        <Text variant="secondaryStrong" color="textMuted">
          {t('newMatch.format')}
        </Text>
        {fixture ? (
          <Text variant="bodyStrong">
            {t('newMatch.fixtureFormat', { format: t(`newMatch.${fixture.format}`) })}
          </Text>
        ) : (
          <SegmentedControl
            label={t('newMatch.format')}
            options={matchFormatSchema.options.map((value) => ({
              value,
              label: t(`newMatch.${value}`),
            }))}
            value={format.value}
            onChange={format.onChange}
          />
        )}
        <Text variant="secondary" color="textMuted">
          {t('newMatch.formatHint')}
        </Text>
      </View>

      <TeamChoice
        label={t('firstServer.question')}
        names={names}
        value={firstServer.value}
        onChange={firstServer.onChange}
      />
      <NewMatchOptions control={control} names={names} />
      <FreeMatchesNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  field: { gap: 6 },
  chipRow: { marginHorizontal: -sizes.pageMargin },
  chips: { gap: 8, paddingHorizontal: sizes.pageMargin },
});
