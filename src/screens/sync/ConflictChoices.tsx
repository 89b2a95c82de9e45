import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RadioRow } from '../../components/RadioRow';
import { colors, radii, spacing } from '../../constants/theme';
import { useSyncClient } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import type { Mutation } from '../../sync/mutations';
import { findConfirmedRecord } from '../../sync/overlay';
import { resolveConflict, updateMutation } from '../../sync/queueRules';
import { useFieldTexts } from './useFieldTexts';

interface ValueProps {
  source: string;
  text: string;
  isChosen: boolean;
  onPress(): void;
}

function ValueOption({ source, text, isChosen, onPress }: ValueProps) {
  return (
    <RadioRow
      isSelected={isChosen}
      onPress={onPress}
      style={[styles.option, isChosen && styles.chosen]}
    >
      <View style={styles.text}>
        <AppText variant="small" color="secondaryText">
          {source}
        </AppText>
        <AppText>{text}</AppText>
      </View>
    </RadioRow>
  );
}

/** Both values of each field that two phones changed. This phone's value starts chosen. */
export function ConflictChoices({
  mutation,
  fieldNames,
}: {
  mutation: Mutation;
  fieldNames: string[];
}) {
  const { t } = useTranslation();
  const sync = useSyncClient();
  const { getFieldLabel, formatField } = useFieldTexts(mutation.resource);
  const serverRecord = useStore(sync.state.snapshots, () =>
    findConfirmedRecord(sync.state.replica, mutation),
  );
  const [keptFields, setKeptFields] = useState(fieldNames);
  const resolve = useAction(async () => {
    if (serverRecord) {
      await sync.editQueue(queue =>
        updateMutation(queue, mutation.id, failed =>
          resolveConflict(failed, serverRecord, keptFields),
        ),
      );
    }
  });
  if (!serverRecord) {
    return null;
  }
  return (
    <>
      {fieldNames.map(name => {
        const isKept = keptFields.includes(name);
        const otherFields = keptFields.filter(other => other !== name);
        return (
          <View key={name} role="radiogroup" aria-label={getFieldLabel(name)} style={styles.field}>
            <AppText variant="label" color="secondaryText">
              {getFieldLabel(name)}
            </AppText>
            <ValueOption
              source={t('sync.thisPhone')}
              text={formatField(mutation.record, name)}
              isChosen={isKept}
              onPress={() => setKeptFields([...otherFields, name])}
            />
            <ValueOption
              source={t('sync.otherPhone')}
              text={formatField(serverRecord, name)}
              isChosen={!isKept}
              onPress={() => setKeptFields(otherFields)}
            />
          </View>
        );
      })}
      <Button label={t('sync.keepChosen')} onPress={resolve.run} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingVertical: 2 },
  option: {
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.input,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  text: { flex: 1 },
});
