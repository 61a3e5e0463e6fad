import type { CharacterSheet } from '@/db/characterSheet';
import { typeLabel } from '@/features/names';
import { t } from '@/i18n';
import { TypeIcon } from '../../game';
import { ListRow, RowGroup } from '../../ui';

export function ImplantRows({ implants }: Pick<CharacterSheet, 'implants'>) {
  return (
    <RowGroup label={t('character.implants.title')} testID="character-implants">
      {implants.length === 0 && <ListRow title={t('character.implants.none')} titleTone="muted" />}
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
