import {
  AppText,
  Avatar,
  Card,
  CountBadge,
  FigureStrip,
  HStack,
  ListRow,
  Meter,
  Pill,
  RowGroup,
  ScrollPage,
  showToast,
  Spinner,
  Thumbnail,
  Toned,
} from '@/components/ui';
import { tones, typeScale, type TextVariant, type Tone } from '@/design/tokens';

const SIZES = ['xs', 'sm', 'md', 'lg'] as const;

export function PartsPage() {
  return (
    <ScrollPage>
      <Card>
        <HStack wraps align="baseline">
          {(Object.keys(typeScale) as TextVariant[]).map((variant) => (
            <AppText key={variant} variant={variant}>
              {variant}
            </AppText>
          ))}
        </HStack>
      </Card>
      <HStack wraps>
        {(Object.keys(tones) as Tone[]).map((tone) => (
          <Pill key={tone} tone={tone} icon="check" label={tone} />
        ))}
      </HStack>
      <HStack wraps>
        {SIZES.map((size) => (
          <Avatar key={size} name="Sable Orrin" size={size} isActive={size === 'lg'} />
        ))}
        <CountBadge count={140} label="140 alerts" />
        <Spinner label="Syncing" />
      </HStack>
      <HStack wraps>
        {SIZES.map((size) => (
          <Thumbnail key={size} size={size} />
        ))}
      </HStack>
      <FigureStrip
        figures={[
          { label: 'On sale', value: '6.20B', tone: 'isk' },
          { label: 'In escrow', value: '2.70B', tone: 'isk' },
          { label: 'Open', value: '84' },
          { label: 'Slots', value: '84 of 305' },
        ]}
      />
      <RowGroup>
        <ListRow
          isExpanded
          onPress={() => showToast('Collapse')}
          title={
            <>
              <Toned tone="accent">0.9</Toned> Jita IV - Moon 4 - Caldari Navy Assembly Plant
            </>
          }
          subtitle="1,204 items"
          value="12.48B"
          valueTone="isk"
        />
        <ListRow
          isSelected
          leading={<Thumbnail />}
          title="Tritanium"
          subtitle="Ines Corvane"
          value="4.8M"
          valueTone="isk"
          subValue="×1,200,000"
          footer={
            <Meter
              value={[
                { value: 0.4, tone: 'good' },
                { value: 0.2, tone: 'attention' },
              ]}
            />
          }
        />
      </RowGroup>
    </ScrollPage>
  );
}
