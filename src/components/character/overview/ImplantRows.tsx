import type { CharacterSheet } from '@/db/characterSheet';
import { typeLabel } from '@/features/names';
import { useHasSynced } from '@/hooks/character';
import { t } from '@/i18n';
import { TypeIcon } from '../../game';
import { ListRow, RowGroup } from '../../ui';

interface ImplantRowsProps {
  characterId: number;
  implants: CharacterSheet['implants'];
}

export function ImplantRows({ characterId, implants }: ImplantRowsProps) {
  const hasNone = useHasSynced(characterId, 'implants') && implants.length === 0;
  return (
    <RowGroup label={t('character.implants.title')} testID="character-implants">
      {hasNone && <ListRow title={t('character.implants.none')} titleTone="muted" />}
      {implants.map(({ typeId, typeName, attribute, bonus }) => (
        <ListRow
          key={typeId}
          leading={<TypeIcon typeId={typeId} />}
          title={typeLabel(typeName)}
          subtitle={
            attribute && bonus
              ? t('character.implants.bonus', {
                  bonus,
                  attribute: t(`character.attributes.${attribute}`),
                })
              : null
          }
        />
      ))}
    </RowGroup>
  );
}
