import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FixtureSchedule } from '../../../models/leagues';
import { MAX_NAME_LENGTH } from '../../../models/text';
import { useLeagueText } from '../../hooks/leagues/useLeagueText';
import { FormField, ListGroup } from '../common';
import { DateTimeRow, formatPickerDate } from './DateTimeRow';

const SUGGESTED_TIME = '19:00';

export function createInitialSchedule(): FixtureSchedule {
  return { dueDate: formatPickerDate(new Date()), dueTime: null, venue: '' };
}

/** The date, time and venue of the surrounding `FormProvider`'s form. */
export function ScheduleFields() {
  const { t } = useTranslation('leagues');
  const { formatDueDate, formatDueTime } = useLeagueText();
  const { control } = useFormContext<FixtureSchedule>();
  const { field: date, fieldState: dateState } = useController({ control, name: 'dueDate' });
  const { field: time } = useController({ control, name: 'dueTime' });

  return (
    <>
      <ListGroup footnote={dateState.invalid ? t('schedule.dateInvalid') : undefined}>
        <DateTimeRow
          mode="date"
          title={t('schedule.date')}
          value={date.value}
          valueLabel={formatDueDate(date.value)}
          onChange={date.onChange}
        />
        <DateTimeRow
          mode="time"
          title={t('schedule.time')}
          value={time.value ?? SUGGESTED_TIME}
          valueLabel={
            formatDueTime({ dueDate: date.value, dueTime: time.value }) ?? t('schedule.optional')
          }
          onChange={time.onChange}
          removal={
            time.value
              ? { label: t('schedule.removeTime'), onPress: () => time.onChange(null) }
              : undefined
          }
        />
      </ListGroup>
      <FormField
        control={control}
        name="venue"
        label={t('schedule.venue')}
        placeholder={t('schedule.optional')}
        invalidMessage={t('schedule.venueInvalid', { max: MAX_NAME_LENGTH })}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </>
  );
}
