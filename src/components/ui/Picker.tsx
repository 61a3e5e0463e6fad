import { useMemo, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { palette, radius, shadows, space } from '@/design/tokens';
import { t } from '@/i18n';
import { ChoiceSheet } from './ChoiceSheet';
import { Icon } from './Icon';
import { KEYBOARD_SCROLL_PROPS } from './keyboard';
import { ListRow } from './ListRow';
import { OptionRow } from './OptionRow';
import {
  matchingOptions,
  MOST_OPTIONS_UNSEARCHED,
  type OptionValue,
  type RichOption,
} from './options';
import { RowContent, rowStyles } from './RowContent';
import { SearchField } from './SearchField';
import { VStack } from './Stacks';
import { Tappable } from './Tappable';
import { useLayout } from './useLayout';

interface PickerProps<Value extends OptionValue> {
  label: string;
  options: readonly RichOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** What is pressed. By default, a row with the label and the choice, made for a `RowGroup`. */
  children?: ReactNode;
  /** Lines the menu up with the window's right edge, for a small trigger on that side. */
  opensAtRight?: boolean;
  testID?: string;
}

/** In a browser the library's Modal is a dialog, and no prop of the library's can name it. */
function DialogName({ name }: { name: string }) {
  const nameDialog = (marker: unknown) =>
    (marker as Element | null)?.closest('[aria-modal]')?.setAttribute('aria-label', name);
  return <View ref={nameDialog} />;
}

/** A menu that drops from its trigger. The trigger and rows are ours, as the library's have no roles. */
export function Picker<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  children,
  opensAtRight,
  testID,
}: PickerProps<Value>) {
  const menu = useRef<IDropdownRef>(null);
  const { hasLargeText } = useLayout();
  const [search, setSearch] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  // Copied, because the library writes an index onto each item.
  const items = useMemo(
    () => matchingOptions(options, search).map((option) => ({ ...option })),
    [options, search]
  );

  async function open() {
    setSearch('');
    // VoiceOver reads the library's whole menu as one element, so it gets a sheet.
    if (Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled()))
      setIsSheetOpen(true);
    else menu.current?.open();
  }

  function choose(option: RichOption<Value>) {
    menu.current?.close();
    onChange(option.value);
  }

  const trigger = (
    <Tappable
      label={chosen ? t('common.labelled', { label, value: chosen.label }) : label}
      onPress={open}
      testID={testID}
      style={[styles.trigger, !children && rowStyles.row, opensAtRight && styles.triggerAtRight]}>
      {children ?? (
        <>
          <RowContent title={label} value={chosen?.label} valueTone="accent" />
          <Icon name="chevron-down" size="sm" tone="muted" />
        </>
      )}
    </Tappable>
  );

  return (
    <>
      <Dropdown
        ref={menu}
        mode="auto"
        data={items}
        labelField="label"
        valueField="value"
        onChange={choose}
        autoScroll={false}
        inverted={false}
        maxHeight={420}
        search={options.length > MOST_OPTIONS_UNSEARCHED}
        renderLeftIcon={() => trigger}
        renderRightIcon={() => null}
        renderInputSearch={() => (
          <VStack style={styles.search}>
            <SearchField value={search} onChangeText={setSearch} placeholder={t('common.search')} />
          </VStack>
        )}
        renderItem={(option: RichOption<Value>) => (
          <OptionRow
            option={option}
            role="radio"
            isChosen={option.value === value}
            onPress={() => choose(option)}
          />
        )}
        flatListProps={{
          ...KEYBOARD_SCROLL_PROPS,
          role: 'radiogroup',
          accessibilityLabel: label,
          testID: 'menu',
          ListHeaderComponent: Platform.OS === 'web' ? <DialogName name={label} /> : null,
          ListEmptyComponent: <ListRow title={t('common.noMatches')} titleTone="muted" />,
        }}
        placeholder=""
        placeholderStyle={styles.hidden}
        selectedTextStyle={styles.hidden}
        backgroundColor={palette.scrim}
        containerStyle={[styles.menu, hasLargeText && styles.wider, opensAtRight && styles.atRight]}
      />
      <ChoiceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  trigger: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  triggerAtRight: { alignItems: 'flex-end' },
  hidden: { display: 'none' },
  search: { padding: space.sm },
  menu: {
    // The library adds Android's status bar to a position that, edge to edge, already counts it.
    top: -(StatusBar.currentHeight ?? 0),
    minWidth: 280,
    marginBottom: space.lg,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.lineStrong,
    borderRadius: radius.md,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
  },
  wider: { minWidth: 344 },
  atRight: { left: 0, alignSelf: 'flex-end', marginRight: space.gutter },
});
