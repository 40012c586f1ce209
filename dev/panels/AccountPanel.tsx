import { useState } from 'react';
import { ListGroup, ListRow } from '../../app/components/common';
import { signInAsUser } from '../emulatorBackend';
import { SAMPLE_ACCOUNTS } from '../seed/sampleAccounts';
import type { PanelProps } from './panelProps';

export function AccountPanel({ standIns, closeDevTools }: PanelProps) {
  const [errorText, setErrorText] = useState<string>();

  function signIn(userId: string) {
    signInAsUser(standIns.backend, userId).then(closeDevTools, (error: unknown) =>
      setErrorText(String(error)),
    );
  }

  return (
    <ListGroup title="Sign in as a sample account" footnote={errorText}>
      {Object.values(SAMPLE_ACCOUNTS).map(({ userId, username, displayName, hasPass }) => (
        <ListRow
          key={userId}
          title={displayName}
          subtitle={`@${username}`}
          value={hasPass ? 'Pass' : 'Free'}
          onPress={() => signIn(userId)}
        />
      ))}
    </ListGroup>
  );
}
