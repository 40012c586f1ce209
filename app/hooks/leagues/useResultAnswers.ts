import { useTranslation } from 'react-i18next';

import {
  answerFixtureResultCallable,
  getFixtureKey,
  type ReportedFixture,
} from '../../../models/leagues';
import { useConfirm } from '../common/useConfirm';
import { useToast } from '../common/useToast';
import { useLeagueAction } from './useLeagueMutation';

/** Confirms a reported result at once; asks before disputing or withdrawing it. */
export function useResultAnswers(fixture: ReportedFixture) {
  const { t } = useTranslation('leagues');
  const confirm = useConfirm();
  const { showMessage } = useToast();
  const mutation = useLeagueAction(answerFixtureResultCallable, (_response, { answer }) =>
    showMessage(t(`answer.${answer}.done`)),
  );
  const subject = { ...getFixtureKey(fixture), resultId: fixture.result.id };

  async function rejectResult(answer: 'dispute' | 'withdraw') {
    const isConfirmed = await confirm({
      title: t(`answer.${answer}.title`),
      message: t(`answer.${answer}.message`),
      confirmLabel: t(`answer.${answer}.action`),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate({ ...subject, answer });
  }

  return {
    pendingAnswer: mutation.isPending ? mutation.variables.answer : null,
    confirmResult: () => mutation.mutate({ ...subject, answer: 'confirm' }),
    disputeResult: () => void rejectResult('dispute'),
    withdrawResult: () => void rejectResult('withdraw'),
  };
}
