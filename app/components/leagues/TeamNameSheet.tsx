import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { teamNameFormSchema } from '../../../models/leagues';
import { useAccount } from '../../hooks/account/useAccount';
import { Button, ErrorBanner, Sheet, Text } from '../common';
import { TeamNameField } from './TeamNameField';

interface TeamNameSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  submitLabel: string;
  /** Defaults to the user's display name. */
  initialName?: string | null;
  submission: { error: unknown; isPending: boolean };
  onSubmit(teamName: string): void;
  onClose(): void;
}

/** Asks for the name under which the user plays in one league. */
export function TeamNameSheet({
  message,
  submitLabel,
  initialName,
  submission,
  onSubmit,
  ...sheetProps
}: TeamNameSheetProps) {
  const { displayName } = useAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(teamNameFormSchema),
    values: { teamName: initialName ?? displayName ?? '' },
  });
  const submit = handleSubmit(({ teamName }) => onSubmit(teamName));

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={submitLabel} isLoading={submission.isPending} onPress={submit} />}
    >
      {message ? <Text color="textMuted">{message}</Text> : null}
      <TeamNameField control={control} name="teamName" onSubmitEditing={() => void submit()} />
      <ErrorBanner error={submission.error} />
    </Sheet>
  );
}
