import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '../../../components/Columns';
import { FormSection } from '../../../components/form/FormSection';
import { PickerField } from '../../../components/form/PickerField';
import { OptionSheet } from '../../../components/OptionSheet';
import { useFormatter } from '../../../context/FormatterContext';
import type { ColumnMapping, FoodImportPreview } from '../../../services/foodImport.service';
import { ServingWeightSheet } from './ServingWeightSheet';

type ColumnField = Extract<keyof ColumnMapping, `${string}Column`>;

interface SelectProps extends Omit<ComponentProps<typeof OptionSheet<string>>, 'onClose'> {
  hint?: string;
  isDisabled: boolean;
}

export interface ColumnFieldsProps {
  preview: FoodImportPreview;
  isDisabled: boolean;
  onChange(changes: Partial<ColumnMapping>): void;
}

const STANDARD_GRAMS = 100;
const ENCODINGS = ['cp1252', 'mac_roman', 'cp850'] as const;

function MappingSelect({ hint, isDisabled, ...props }: SelectProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const text = props.options.find(option => option.value === props.value)?.label ?? '';
  return (
    <>
      <PickerField
        label={props.title}
        text={text}
        placeholder={t('common.choose')}
        hint={hint}
        error={text ? undefined : t('validation.required')}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function ColumnFields({ preview, isDisabled, onChange }: ColumnFieldsProps) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const [isEnteringWeight, setIsEnteringWeight] = useState(false);
  const { mapping } = preview;

  const columnOptions = preview.columns.map(({ index, label, sample }) => ({
    value: String(index),
    label: label || t('foodImport.column', { number: index + 1 }),
    caption: sample && t('foodImport.sample', { sample }),
  }));
  const servingGrams = mapping.servingGrams ?? STANDARD_GRAMS;
  const servingOptions = [
    { value: 'fixed', label: `${formatDecimal(servingGrams)} ${t('units.g')}` },
    { value: 'other', label: t('foodImport.otherWeight') },
    ...columnOptions.map(option => ({
      ...option,
      label: t('foodImport.weightInColumn', { column: option.label }),
    })),
  ];

  function selectServing(value: string) {
    if (value === 'other') {
      setIsEnteringWeight(true);
    } else if (value === 'fixed') {
      onChange({ servingColumn: null, servingGrams });
    } else {
      onChange({ servingColumn: Number(value), servingGrams: null });
    }
  }

  function renderColumnSelect(field: ColumnField, title: string) {
    return (
      <MappingSelect
        title={title}
        options={columnOptions}
        value={String(mapping[field] ?? '')}
        isDisabled={isDisabled}
        onSelect={value => onChange({ [field]: Number(value) })}
      />
    );
  }

  return (
    <FormSection title={t('foodImport.columns')} icon="table-column">
      {renderColumnSelect('nameColumn', t('foods.fields.name'))}
      <Columns minimumWidth={140}>
        {renderColumnSelect('energyColumn', t('foods.fields.kcal100'))}
        <MappingSelect
          title={t('foodImport.energyUnit')}
          options={[
            { value: 'kcal', label: t('units.kcal') },
            { value: 'kJ', label: t('foodImport.kilojoules') },
          ]}
          value={mapping.energyUnit ?? ''}
          isDisabled={isDisabled}
          onSelect={value => onChange({ energyUnit: value === 'kJ' ? 'kJ' : 'kcal' })}
        />
      </Columns>
      <Columns minimumWidth={140}>
        {renderColumnSelect('proteinColumn', t('foods.fields.protein100'))}
        {renderColumnSelect('carbColumn', t('foods.fields.carb100'))}
      </Columns>
      <Columns minimumWidth={140}>
        {renderColumnSelect('fatColumn', t('foods.fields.fat100'))}
        <MappingSelect
          title={t('foodImport.serving')}
          options={servingOptions}
          value={mapping.servingGrams === null ? String(mapping.servingColumn ?? '') : 'fixed'}
          isDisabled={isDisabled}
          onSelect={selectServing}
        />
      </Columns>
      {mapping.encoding && (
        <MappingSelect
          title={t('foodImport.encoding')}
          hint={t('foodImport.encodingHint')}
          options={ENCODINGS.map(value => ({ value, label: t(`foodImport.encodings.${value}`) }))}
          value={mapping.encoding}
          isDisabled={isDisabled}
          onSelect={value => onChange({ encoding: ENCODINGS.find(item => item === value) })}
        />
      )}
      {isEnteringWeight && (
        <ServingWeightSheet
          onSubmit={grams => onChange({ servingColumn: null, servingGrams: grams })}
          onClose={() => setIsEnteringWeight(false)}
        />
      )}
    </FormSection>
  );
}
