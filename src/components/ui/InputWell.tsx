import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  palette,
  radius,
  shadows,
  space,
  tones,
  TOUCH_TARGET,
} from '@/design/tokens';

export type InputProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'>;

interface InputWellProps extends InputProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  fills?: boolean;
}

/** The sunken box that `SearchField` and `TextField` share. Its border shows focus. */
export function InputWell({ leading, trailing, isInvalid, fills, ...props }: InputWellProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.well,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        fills && styles.fills,
      ]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={tones.muted}
        cursorColor={tones.accent}
        disableFullscreenUI
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const BORDER = 1;

const styles = StyleSheet.create({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palette.well,
    borderWidth: BORDER,
    borderColor: palette.line,
    borderRadius: radius.md,
    boxShadow: shadows.sunken,
  },
  focused: { borderColor: tones.accent },
  invalid: { borderColor: tones.bad },
  fills: { flex: 1 },
  leading: { marginLeft: space.md, marginRight: -space.xs },
  trailing: { margin: -BORDER },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    marginVertical: -BORDER,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: tones.plain,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 160,
    maxHeight: 260,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});
