import { ListRow, RowGroup, Sheet, type IconName } from '../ui';

export interface MenuItem {
  /** Needed where two labels can be the same. */
  key?: string;
  icon: IconName;
  label: string;
  detail?: string;
  onPress(): void;
  /** Why it cannot be chosen. */
  obstacle?: string;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  items: readonly MenuItem[];
}

/** A few actions, of which choosing one closes the sheet. */
export function MenuSheet({ items, ...sheet }: MenuSheetProps) {
  function renderItem(item: MenuItem) {
    const { icon, label, key = label, detail, onPress, obstacle, isDestructive } = item;
    const row = { icon, title: label, subtitle: obstacle ?? detail };
    if (obstacle) {
      return <ListRow key={key} {...row} iconTone="muted" titleTone="muted" />;
    }
    const tone = isDestructive ? 'bad' : undefined;
    const choose = () => {
      sheet.onClose();
      onPress();
    };
    return <ListRow key={key} {...row} iconTone={tone} titleTone={tone} onPress={choose} />;
  }

  return (
    <Sheet {...sheet}>
      <RowGroup>{items.map(renderItem)}</RowGroup>
    </Sheet>
  );
}
