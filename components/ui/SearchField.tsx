import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { I18nManager, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONTS, GUTTER, RADII, SPACING } from '@/constants/design-tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon } from './Icon';
import { RoundButton } from './RoundButton';
import { Row } from './Row';

interface SearchFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** A sheet avoids the keyboard only for its own kind of input. */
  isInSheet?: boolean;
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ isInSheet, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as typeof TextInput;
  const borderColor = isFocused ? colors.primary : colors.outline;

  return (
    <Row style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
      <Icon source={Search} color={colors.onSurfaceVariant} />
      <Input
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        maxFontSizeMultiplier={2}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // Unlike Text, a TextInput does not swap its alignment in a right-to-left layout.
        style={[
          styles.input,
          { color: colors.onSurface, textAlign: I18nManager.isRTL ? 'right' : 'left' },
        ]}
      />
      {inputProps.value !== '' && (
        <RoundButton
          label={t('search.clearText')}
          icon={CircleX}
          variant="plain"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingStart: GUTTER, paddingEnd: SPACING.xs, borderRadius: RADII.pill, borderWidth: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});
