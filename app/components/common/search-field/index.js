import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import IconButton from 'components/common/icon-button';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

const MAX_SEARCH_LENGTH = 60;

export default function SearchField({ value, placeholder, onChangeText, style, ...inputProps }) {
  const styles = useStyles(createStyles);
  const { colors, sizes } = useTheme();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, isFocused && styles.focusedField, style]}>
      <Search color={colors.textSecondary} size={sizes.icon} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.4}
        maxLength={MAX_SEARCH_LENGTH}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        style={styles.input}
        value={value}
        onBlur={() => setIsFocused(false)}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} variant="plain" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
