import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { xor } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import { space } from '@/design/tokens';
import { t } from '@/i18n';
import { NoMatches } from './EmptyState';
import { KEYBOARD_SCROLL_PROPS } from './keyboard';
import { OptionRow } from './OptionRow';
import {
  matchingOptions,
  MOST_OPTIONS_UNSEARCHED,
  type OptionValue,
  type RichOption,
} from './options';
import { positionOf, RowFrame } from './RowFrame';
import { RowGroup } from './RowGroup';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { SheetFrame, useSheetPadding, type SheetProps } from './SheetFrame';
import { VStack } from './Stacks';

interface Choices<Value extends OptionValue> {
  options: readonly RichOption<Value>[];
  /** Sits above the options: a hint, or a button that clears the choice. */
  header?: ReactNode;
  searchPlaceholder?: string;
}

type Selection<Value> =
  | { isMultiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
  | { isMultiple: true; value: readonly Value[]; onChange: (values: Value[]) => void };

/** A single choice closes the sheet; a multiple one applies as it is ticked. */
export function ChoiceSheet<Value extends OptionValue>(
  props: SheetProps & Choices<Value> & Selection<Value>
) {
  const { isOpen, onClose, title, options, header, searchPlaceholder } = props;
  const sheet = { isOpen, onClose, title };

  function choose(value: Value) {
    if (props.isMultiple) return props.onChange(xor(props.value, [value]));
    onClose();
    props.onChange(value);
  }

  const renderOption = (option: RichOption<Value>) => (
    <OptionRow
      key={option.value}
      option={option}
      role={props.isMultiple ? 'checkbox' : 'radio'}
      isChosen={
        props.isMultiple ? props.value.includes(option.value) : props.value === option.value
      }
      onPress={() => choose(option.value)}
    />
  );

  if (options.length <= MOST_OPTIONS_UNSEARCHED) {
    return (
      <Sheet {...sheet}>
        {header}
        <RowGroup>{options.map(renderOption)}</RowGroup>
      </Sheet>
    );
  }
  return (
    <SheetFrame {...sheet} isTall>
      <SearchedChoices
        options={options}
        header={header}
        searchPlaceholder={searchPlaceholder}
        renderOption={renderOption}
      />
    </SheetFrame>
  );
}

function SearchedChoices<Value extends OptionValue>({
  options,
  header,
  searchPlaceholder = t('common.search'),
  renderOption,
}: Choices<Value> & { renderOption: (option: RichOption<Value>) => ReactElement }) {
  const [search, setSearch] = useState('');
  const padding = useSheetPadding();
  const matches = matchingOptions(options, search);
  return (
    <>
      <VStack style={styles.tools}>
        <SearchField value={search} onChangeText={setSearch} placeholder={searchPlaceholder} />
        {header}
      </VStack>
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(option: RichOption<Value>) => String(option.value)}
        renderItem={({ item, index }: ListRenderItemInfo<RichOption<Value>>) => (
          <RowFrame position={positionOf(index, matches.length)}>{renderOption(item)}</RowFrame>
        )}
        ListEmptyComponent={NoMatches}
        initialNumToRender={20}
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={padding}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
