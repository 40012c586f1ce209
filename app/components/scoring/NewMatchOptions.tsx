import { useController, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../../models/matches/details';
import { TEAMS } from '../../../models/scoring';
import type { NewMatchFormInput, NewMatchFormOutput } from '../../../models/scoring/newMatchForm';
import { MAX_NAME_LENGTH } from '../../../models/text';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { TeamNames } from '../../hooks/scoring/teamNames';
import { FormField } from '../common';
import { VenueField } from '../courts/VenueField';
import { LineupFields } from './LineupFields';
import { OptionalSection } from './OptionalSection';

interface NewMatchOptionsProps {
  control: Control<NewMatchFormInput, unknown, NewMatchFormOutput>;
  names: TeamNames;
}

/** The optional parts of a new match: line-ups, venue, goals and the opponent's name in statistics. */
export function NewMatchOptions({ control, names }: NewMatchOptionsProps) {
  const { t } = useTranslation('scoring');
  const { formatNumber } = useFormatters();
  const { errors, isSubmitted } = useFormState({ control });
  const { field: lineups } = useController({ control, name: 'lineups' });
  const { field: venue } = useController({ control, name: 'venue' });
  const nameTooLong = t('newMatch.tooLong', { max: MAX_NAME_LENGTH });
  const lineupSummary = TEAMS.map((team) => lineups.value[team].filter(Boolean).join(' '))
    .filter(Boolean)
    .join(' · ');

  return (
    <View>
      <OptionalSection
        icon="shirt-outline"
        title={t('lineup.title')}
        summary={lineupSummary || t('newMatch.lineupsHint')}
        hasError={Boolean(errors.lineups)}
      >
        <LineupFields
          setIndex={1}
          names={names}
          value={lineups.value}
          onChange={lineups.onChange}
          showsErrors={isSubmitted}
        />
      </OptionalSection>
      <OptionalSection
        icon="location-outline"
        title={t('newMatch.details')}
        summary={venue.value.text.trim() || t('newMatch.detailsHint')}
        hasError={Boolean(errors.venue ?? errors.goals ?? errors.opponent)}
      >
        <VenueField
          value={venue.value}
          onChange={venue.onChange}
          onBlur={venue.onBlur}
          error={errors.venue && nameTooLong}
        />
        <FormField
          control={control}
          name="goals"
          label={t('newMatch.goals')}
          placeholder={t('newMatch.goalsPlaceholder')}
          invalidMessage={t('newMatch.tooLong', { max: formatNumber(MAX_NOTE_LENGTH) })}
          multiline
        />
        <FormField
          control={control}
          name="opponent"
          label={t('newMatch.club')}
          placeholder={names.B}
          hint={t('newMatch.clubHint')}
          invalidMessage={nameTooLong}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </OptionalSection>
    </View>
  );
}
