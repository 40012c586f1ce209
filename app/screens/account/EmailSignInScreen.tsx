import { useState } from 'react';
import { emailSchema, signInCodeSchema } from '../../../models/account';
import { CodeStep } from '../../components/account/CodeStep';
import { EmailStep } from '../../components/account/EmailStep';
import type { ScreenProps } from '../../navigation/params';

/** `route.params.email` selects the code step, whether this screen or the mail's link set it. */
export function EmailSignInScreen({ route, navigation }: ScreenProps<'EmailSignIn'>) {
  const [requestedEmail, setRequestedEmail] = useState('');
  const email = emailSchema.safeParse(route.params?.email).data;
  const linkCode = signInCodeSchema.safeParse(route.params?.code).data;

  function showCodeStep(sentEmail: string) {
    setRequestedEmail(sentEmail);
    navigation.replaceParams({ email: sentEmail });
  }

  if (!email) return <EmailStep initialEmail={requestedEmail} onSent={showCodeStep} />;
  return (
    <CodeStep
      key={`${email}/${linkCode}`}
      email={email}
      linkCode={linkCode}
      isRequestedHere={email === requestedEmail}
      onChangeEmail={() => navigation.replaceParams({})}
    />
  );
}
