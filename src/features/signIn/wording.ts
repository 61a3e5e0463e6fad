import { t } from '@/i18n';
import type { Owner } from '../owners';
import { MOST_CHARACTERS } from '../roster/character';
import type { SignInFault, SignInOutcome } from './outcome';

export type ShownOutcome = Exclude<SignInOutcome, { kind: 'cancelled' }>;

export interface OutcomeWords {
  title: string;
  message?: string;
  /** The label of the button that starts the same sign-in again, where that is of any use. */
  again?: string;
}

const BEYOND_RETRYING: readonly SignInFault[] = ['noClientId', 'wrongClientId', 'rosterFull'];

export function faultWords(fault: SignInFault) {
  return {
    title: t(`signIn.faults.${fault}.title`),
    message: t(`signIn.faults.${fault}.message`, { limit: MOST_CHARACTERS }),
  };
}

export function outcomeWords(
  outcome: ShownOutcome,
  owners: ReadonlyMap<number, Owner>
): OutcomeWords {
  if (outcome.kind === 'failed') {
    const again = BEYOND_RETRYING.includes(outcome.fault) ? undefined : t('common.retry');
    return { ...faultWords(outcome.fault), again };
  }

  const { kind, characterId, name, intent } = outcome;
  const title = t(`signIn.${kind}`, { name });
  if (intent.kind === 'add') {
    const again = t('signIn.addAnother');
    if (kind === 'added') return { title, again };
    return {
      title: t('signIn.alreadyListed', { name }),
      message: t('signIn.alreadyListedMessage'),
      again,
    };
  }

  const wanted = owners.get(intent.characterId);
  if (!wanted || wanted.id === characterId) return { title };
  return {
    title,
    message: t('signIn.someoneElse', { name, wanted: wanted.name }),
    again: t('roster.sync.reauthoriseNamed', { name: wanted.name }),
  };
}
