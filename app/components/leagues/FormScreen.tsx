import type { ReactNode } from 'react';

import { useDiscardGuard } from '../../hooks/common/useDiscardGuard';
import { Button, ErrorBanner, Screen } from '../common';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  isDirty: boolean;
  submission: { error: unknown; isPending: boolean; isSuccess: boolean };
  onSubmit(): void;
  children: ReactNode;
}

/** A form whose failed submission is shown above its button, and whose input is not lost unasked. */
export function FormScreen({
  submitLabel,
  isDirty,
  submission,
  onSubmit,
  ...screenProps
}: FormScreenProps) {
  useDiscardGuard(isDirty && !submission.isPending && !submission.isSuccess);
  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <Button label={submitLabel} isLoading={submission.isPending} onPress={onSubmit} />
        </>
      }
    />
  );
}
