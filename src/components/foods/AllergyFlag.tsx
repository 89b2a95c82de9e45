import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { findAllergyMatches } from '../../domain/foods/allergies';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** A warning line under a food's name. It renders nothing without a match. */
export function AllergyFlag({ foodName, allergies }: { foodName: string; allergies: string }) {
  const { t } = useTranslation();
  const matches = useMemo(() => findAllergyMatches(foodName, allergies), [foodName, allergies]);
  if (matches.length === 0) {
    return null;
  }
  return (
    <View style={styles.flag}>
      <Icon name="alert-circle" size={14} color={colors.danger} />
      <AppText variant="smallLabel" color="danger" numberOfLines={3} style={styles.label}>
        {t('foods.allergyFlag', { matches: matches.join(', ') })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { marginTop: 2, flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flexShrink: 1 },
});
