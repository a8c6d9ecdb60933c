import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { requestCode, verifyCode } from '@/api/auth';
import { useSettings } from '@/hooks/queries/use-settings';
import { useServices } from '@/hooks/use-services';
import { describeSignInError } from '@/lib/account/error-messages';
import {
  hasDaysOfOtherAccount,
  startSession,
  type JournalChoice,
  type Session,
} from '@/lib/account/session';

import { useDatabaseMutation } from './use-database-mutation';

type SignInStep =
  | { name: 'email'; email: string }
  | { name: 'code'; email: string; sentAt: Date }
  | { name: 'journalChoice'; session: Session }
  | { name: 'restore' };

/** The steps of signing in and the requests that move between them. */
export function useSignIn() {
  const services = useServices();
  const isSignedIn = useSettings().session.sessionState === 'signed_in';
  const [step, setStep] = useState<SignInStep>({ name: 'email', email: '' });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const errorHandlers = {
    onMutate: () => setErrorMessage(null),
    onError: (error: Error) => setErrorMessage(describeSignInError(error)),
  };

  const sessionStart = useDatabaseMutation(startSession, errorHandlers);

  const codeRequest = useMutation({
    ...errorHandlers,
    mutationFn: (email: string) => requestCode(services, { email }),
    onSuccess: (_, email) => setStep({ name: 'code', email, sentAt: services.clock.getNow() }),
  });

  const verification = useMutation({
    ...errorHandlers,
    async mutationFn(request: { email: string; code: string }) {
      const session = await verifyCode(services, request);
      const requiresChoice = await services.database.read((connection) =>
        hasDaysOfOtherAccount(connection, session.accountId),
      );
      if (requiresChoice) setStep({ name: 'journalChoice', session });
      else await sessionStart.mutateAsync({ session, journalChoice: 'keep' });
    },
  });

  return {
    step: isSignedIn ? ({ name: 'restore' } satisfies SignInStep) : step,
    errorMessage,
    isSending: codeRequest.isPending,
    isVerifying: verification.isPending,
    isSaving: sessionStart.isPending,
    sendCode: codeRequest.mutate,
    submitCode: verification.mutate,
    chooseJournal(session: Session, journalChoice: JournalChoice) {
      sessionStart.mutate({ session, journalChoice });
    },
    editEmail(email: string) {
      setErrorMessage(null);
      setStep({ name: 'email', email });
    },
  };
}
