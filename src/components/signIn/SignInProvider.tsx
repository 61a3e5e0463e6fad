import type { ReactNode } from 'react';
import { useSignIn, useSignInCallbacks } from '@/hooks/signIn';
import { SignInDialog } from './SignInDialog';

export function SignInProvider({ children }: { children: ReactNode }) {
  const { outcome } = useSignIn();
  useSignInCallbacks();
  return (
    <>
      {children}
      {outcome && <SignInDialog outcome={outcome} />}
    </>
  );
}
