import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { createMeasureRow, type FoodFormController } from '../../hooks/useFoodForm';
import { LIMITS } from '../../types/generated/limits';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Columns } from '../Columns';
import { FormSection } from '../form/FormSection';
import { FormNumber, FormText } from '../form/FormText';
import { IconButton } from '../IconButton';

export function MeasureFields({ form }: { form: FoodFormController }) {
  const { t } = useTranslation();
  const { measures } = form.values;
  const labelHeight = spacing.lg * useWindowDimensions().fontScale;

  function replaceMeasures(rows: typeof measures) {
    // Touched flags follow row indexes, which no longer name the same rows.
    void form.formik.setTouched({ ...form.formik.touched, measures: [] }, false);
    void form.formik.setFieldValue('measures', rows);
  }

  return (
    <FormSection title={t('foods.fields.measures')} icon="cup-outline">
      {measures.length === 0 && (
        <AppText variant="caption" color="secondaryText">
          {t('foods.form.measuresHint')}
        </AppText>
      )}
      {measures.map((measure, index) => (
        <View key={measure.key} style={styles.row}>
          <View style={styles.fields}>
            <Columns minimumWidth={90}>
              <FormText
                name={`measures.${index}.name`}
                label={t('foods.form.measureName', { number: index + 1 })}
                placeholder={t('foods.form.measurePlaceholder')}
                autoCapitalize="none"
                autoFocus={measure.name === ''}
              />
              <FormNumber
                name={`measures.${index}.grams`}
                label={t('foods.form.measureGrams', { number: index + 1 })}
                unit={t('units.g')}
              />
            </Columns>
          </View>
          <View style={[styles.removal, { marginTop: labelHeight }]}>
            <IconButton
              isPlain
              icon="close"
              color={colors.secondaryText}
              label={t('foods.form.removeMeasure', { number: index + 1 })}
              onPress={() => replaceMeasures(measures.filter(row => row !== measure))}
            />
          </View>
        </View>
      ))}
      {measures.length < LIMITS.FoodValues.measures.maxItems && (
        <Button
          variant="outline"
          icon="plus"
          label={t('foods.form.addMeasure')}
          onPress={() => replaceMeasures([...measures, createMeasureRow()])}
        />
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fields: { flex: 1 },
  removal: { marginRight: -spacing.sm },
});
