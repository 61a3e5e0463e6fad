import { StyleSheet, View } from 'react-native';
import type { CharacterSheet } from '@/db/characterSheet';
import { remapNote } from '@/features/character/wording';
import { ATTRIBUTES } from '@/features/training/attributes';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { AppText, Card, HStack, Meter, SectionLabel, VStack } from '../../ui';

// A full remap with the best implant. Only a booster goes past it.
const FULL_BAR = 32;

export function AttributesCard({
  attributes,
}: {
  attributes: NonNullable<CharacterSheet['attributes']>;
}) {
  const now = useNow();
  const longest = Math.max(FULL_BAR, ...ATTRIBUTES.map((name) => attributes[name]));
  return (
    <View testID="character-attributes">
      <SectionLabel
        label={t('character.attributes.title')}
        trailing={t('character.attributes.withImplants')}
      />
      <Card>
        {ATTRIBUTES.map((name) => (
          <HStack key={name} accessible gap="md">
            <AppText tone="soft" style={styles.name}>
              {t(`character.attributes.${name}`)}
            </AppText>
            <VStack fills>
              <Meter value={attributes[name] / longest} />
            </VStack>
            <AppText variant="strong">{attributes[name]}</AppText>
          </HStack>
        ))}
        <AppText variant="caption" tone="muted">
          {remapNote(attributes, now)}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ name: { minWidth: 88 } });
