import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, spacing } from '../constants/theme';
import { fieldStyles } from './form/FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange(query: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color={colors.secondaryText} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.placeholder}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={fieldStyles.input}
      />
      {value !== '' && (
        <IconButton
          isPlain
          icon="close-circle"
          color={colors.secondaryText}
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
