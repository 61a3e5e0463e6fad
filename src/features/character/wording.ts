import { t } from '@/i18n';
import { formatLevel, formatShortDate, joinFacts } from '../format';
import type { RosterCharacter } from '../roster/character';
import type { HeldSkill } from '../training/heldSkills';

/** `Varn Holdings [VARN]` */
export function corporationLabel({
  corporationName: name,
  corporationTicker: ticker,
}: RosterCharacter) {
  return name && ticker ? t('character.withTicker', { name, ticker }) : (name ?? undefined);
}

/** `Next yearly remap 3 Mar · 2 bonus remaps` */
export function remapNote(
  { nextRemapAt, bonusRemaps }: { nextRemapAt: number | null; bonusRemaps: number },
  now: number
): string {
  return joinFacts(
    nextRemapAt !== null && nextRemapAt > now
      ? t('character.attributes.nextRemap', { date: formatShortDate(nextRemapAt, now) })
      : t('character.attributes.remapReady'),
    bonusRemaps > 0 && t('character.attributes.bonusRemaps', { count: bonusRemaps })
  );
}

/** Why the level in use is not the level trained. Null when they are the same. */
export function activeLevelNote({ activeLevel, trainedLevel }: HeldSkill): string | null {
  if (activeLevel === trainedLevel) return null;
  if (activeLevel === 0) return t('character.skills.unusable');
  const kind = activeLevel < trainedLevel ? 'capped' : 'boosted';
  return t(`character.skills.${kind}`, { level: formatLevel(activeLevel) });
}
