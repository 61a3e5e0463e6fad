import { useStore } from 'zustand';
import { listCorporations, listUnregistered } from '@/db/corporations';
import { unlinkDirector } from '@/sync/signIn/directors';
import { useCore } from './core';
import { useRead } from './useRead';
import { useAction } from './useWrite';

export const useCorporations = () => useRead(listCorporations);

export const useUnregistered = () => useRead(listUnregistered).data ?? [];

export const useUnlinkDirector = () => useAction(unlinkDirector);

export function useRegistration() {
  const { registration } = useCore().signIn;
  return {
    failure: useStore(registration, (state) => state.failure),
    dismissFailure: () => registration.setState({ failure: null }),
    register: useAction(({ signIn }, characterId: number, isPrivate: boolean) =>
      signIn.start({ intent: { kind: 'registerDirector', characterId }, isPrivate })
    ),
  };
}
