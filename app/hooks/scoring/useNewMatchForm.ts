import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createMatchStart,
  createNewMatchForm,
  createRematchForm,
  getRecentOpponents,
  newMatchFormSchema,
  type NewMatchFormOutput,
} from '../../../models/scoring/newMatchForm';
import type { ScoringParams } from '../../navigation/params/scoring';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useToast } from '../common/useToast';
import { useFixtureSetup, type FixtureSetup } from '../leagues/useFixtureSetup';
import { useMatchActions } from '../matches/useMatchActions';
import { useOwnMatches } from '../matches/useOwnMatches';
import { usePassGate } from '../pass/usePassGate';

export function useNewMatchForm({
  fixture: fixtureLink,
  rematchOf,
  court,
}: NonNullable<ScoringParams['NewMatch']>) {
  const { t } = useTranslation('scoring');
  const navigation = useNavigation();
  const matches = useOwnMatches();
  const { startMatch } = useMatchActions();
  const { requireMatchAllowance } = usePassGate();
  const { showError } = useToast();
  const defaultNames = { A: t('newMatch.defaultNameA'), B: t('newMatch.defaultNameB') };

  const [defaultValues] = useState(() => {
    const rematch = matches.find((match) => match.id === rematchOf);
    const values = rematch
      ? createRematchForm(rematch)
      : createNewMatchForm(matches.find((match) => match.origin === 'scored'));
    return court ? { ...values, venue: { courtId: court.id, text: court.name } } : values;
  });
  const form = useForm({
    resolver: zodResolver(newMatchFormSchema),
    defaultValues,
    mode: 'onTouched',
  });
  const {
    setValue,
    formState: { dirtyFields },
  } = form;
  // A tapped choice is quick to repeat, so only typed text is worth a question.
  useDiscardGuard(
    Boolean(
      dirtyFields.teamAName ||
      dirtyFields.teamBName ||
      dirtyFields.opponent ||
      dirtyFields.venue ||
      dirtyFields.goals ||
      dirtyFields.lineups,
    ),
  );

  const linkedFixture = useFixtureSetup(fixtureLink);
  /** Undefined until the user changes the fixture that the screen was opened with. */
  const [chosenFixture, setFixture] = useState<FixtureSetup | null>();
  const fixture = chosenFixture === undefined ? linkedFixture : chosenFixture;
  const appliedFixtureId = useRef<string>(undefined);

  useEffect(() => {
    if (fixture?.link.fixtureId === appliedFixtureId.current) return;
    appliedFixtureId.current = fixture?.link.fixtureId;
    if (!fixture) return;
    setValue('teamAName', fixture.teamAName);
    setValue('teamBName', fixture.teamBName);
    setValue('format', fixture.format);
    if (fixture.venue) setValue('venue', { courtId: null, text: fixture.venue });
  }, [fixture, setValue]);

  const hasStarted = useRef(false);
  function openMatch(values: NewMatchFormOutput): void {
    // Validation is asynchronous, so a double tap submits twice and would use up two free matches.
    if (hasStarted.current) return;
    try {
      const matchId = startMatch({
        ...createMatchStart(values, defaultNames),
        leagueFixture: fixture?.link ?? null,
      });
      hasStarted.current = true;
      navigation.dispatch(StackActions.replace('LiveMatch', { matchId }));
    } catch (error) {
      showError(error);
    }
  }

  return {
    form,
    defaultNames,
    recentOpponents: useMemo(
      () => getRecentOpponents(matches, defaultNames.B),
      [matches, defaultNames.B],
    ),
    fixture,
    setFixture,
    submitForm: () =>
      form.handleSubmit((values) => {
        if (!hasStarted.current) requireMatchAllowance(() => openMatch(values));
      })(),
  };
}
