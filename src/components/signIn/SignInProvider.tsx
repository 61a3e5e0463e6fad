import type { ReactNode } from 'react';
import { useSignInCallbacks } from '@/hooks/signIn';
import { SignInDialog } from './SignInDialog';

export function SignInProvider({ children }: { children: ReactNode }) {
  useSignInCallbacks();
  return (
    <>
      {children}
      <SignInDialog />
    </>
  );
}
