import { t } from '@/i18n';
import type { DirectorStanding } from '../corporations/standing';
import type { Owner } from '../owners';
import { MOST_CHARACTERS } from '../roster/character';
import type { SignInFault, SignInIntent, SignInOutcome } from './outcome';

export type ShownOutcome = Exclude<SignInOutcome, { kind: 'cancelled' }>;

export interface OutcomeWords {
  title: string;
  message?: string;
  /** The sign-in to offer next, where one is of any use. */
  next?: { label: string; intent: SignInIntent };
}

const BEYOND_RETRYING: readonly SignInFault[] = ['noClientId', 'wrongClientId', 'rosterFull'];

export function faultWords(fault: SignInFault) {
  return {
    title: t(`signIn.faults.${fault}.title`),
    message: t(`signIn.faults.${fault}.message`, { limit: MOST_CHARACTERS }),
  };
}

function reauthorising(characterId: number, name: string): OutcomeWords['next'] {
  const label = t('roster.sync.reauthoriseNamed', { name });
  return { label, intent: { kind: 'reauthorise', characterId } };
}

export function outcomeWords(
  outcome: ShownOutcome,
  owners: ReadonlyMap<number, Owner>,
  directors: readonly { characterId: number; standing: DirectorStanding }[] = []
): OutcomeWords {
  const { intent } = outcome;
  if (outcome.kind === 'failed') {
    const words = faultWords(outcome.fault);
    if (BEYOND_RETRYING.includes(outcome.fault)) return words;
    return { ...words, next: { label: t('common.retry'), intent } };
  }

  const { kind, characterId, name } = outcome;
  const title = t(`signIn.${kind}`, { name });
  if (intent.kind !== 'add') {
    const wanted = owners.get(intent.characterId);
    if (!wanted || wanted.id === characterId) return { title };
    const message = t('signIn.someoneElse', { name, wanted: wanted.name });
    return { title, message, next: reauthorising(wanted.id, wanted.name) };
  }

  const addAnother = { label: t('signIn.addAnother'), intent };
  if (kind === 'added') return { title, next: addAnother };

  // "Add" cannot know that a director will be picked, so it asks for no corporation scopes.
  const director = directors.find((each) => each.characterId === characterId);
  const hasLostScopes = director?.standing === 'missingScopes';
  return {
    title: t('signIn.alreadyListed', { name }),
    message: t(hasLostScopes ? 'signIn.lostCorporation' : 'signIn.alreadyListedMessage', { name }),
    next: hasLostScopes ? reauthorising(characterId, name) : addAnother,
  };
}
