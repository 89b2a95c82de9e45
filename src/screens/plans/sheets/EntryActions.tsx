import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Columns } from '../../../components/Columns';
import { Icon, type IconName } from '../../../components/Icon';
import type { CloseSheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { useFeedback } from '../../../context/FeedbackContext';
import { insertEntry, moveEntry, removeEntry } from '../../../domain/plans/mealEdits';

interface EditButtonProps {
  icon: IconName;
  label: string;
  color?: 'primary' | 'danger';
  isDisabled?: boolean;
  onPress(): void;
}

function EditButton({ icon, label, color = 'primary', isDisabled, onPress }: EditButtonProps) {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.tile}>
      <Icon name={icon} color={colors[color]} />
      <AppText variant="smallLabel" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface Props<Entry> {
  entry: Entry;
  name: string;
  /** The list that holds `entry`, and the most that it may hold. */
  entries: readonly Entry[];
  maximumCount: number;
  copyEntry(entry: Entry): Entry;
  updateEntries(transform: (entries: Entry[]) => Entry[]): void;
  closeSheet: CloseSheet;
}

/** Reorders, duplicates or removes a meal or an item. */
export function EntryActions<Entry extends { id: string }>(props: Props<Entry>) {
  const { entry, name, entries, maximumCount, copyEntry, updateEntries, closeSheet } = props;
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const index = entries.findIndex(({ id }) => id === entry.id);

  const applyEdit = (transform: (current: Entry[]) => Entry[]) =>
    closeSheet(() => updateEntries(transform));

  function restoreEntry() {
    updateEntries(current =>
      current.length < maximumCount ? insertEntry(current, index, entry) : current,
    );
  }

  function removeWithUndo() {
    updateEntries(current => removeEntry(current, entry.id));
    showToast(t('plans.actions.removed', { name }), {
      action: { label: t('common.undo'), onPress: restoreEntry },
    });
  }

  return (
    <Columns minimumWidth={66} gap={spacing.xs}>
      <EditButton
        icon="arrow-up"
        label={t('plans.actions.moveUp')}
        isDisabled={index === 0}
        onPress={() => applyEdit(current => moveEntry(current, entry, index - 1))}
      />
      <EditButton
        icon="arrow-down"
        label={t('plans.actions.moveDown')}
        isDisabled={index === entries.length - 1}
        onPress={() => applyEdit(current => moveEntry(current, entry, index + 1))}
      />
      <EditButton
        icon="content-copy"
        label={t('plans.actions.duplicate')}
        isDisabled={entries.length >= maximumCount}
        onPress={() => applyEdit(current => insertEntry(current, index + 1, copyEntry(entry)))}
      />
      <EditButton
        icon="trash-can-outline"
        color="danger"
        label={t('plans.actions.remove')}
        onPress={() => closeSheet(removeWithUndo)}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    gap: 4,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
});
