import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useFeedback } from '../../context/FeedbackContext';
import { useSyncClient } from '../../context/SessionContext';
import { joinCaption } from '../../helpers/text';
import { useAction } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import { isCreation, type Mutation, type MutationFailure } from '../../sync/mutations';
import { discardMutation, listDiscardedMutations, retryMutation } from '../../sync/queueRules';
import { ConflictChoices } from './ConflictChoices';
import { getEditRoute, RESOURCE_ICONS } from './resourceRoutes';
import { useFieldTexts } from './useFieldTexts';

const EXPLAINED_CODES = [
  'edit_conflict',
  'slot_taken',
  'deleted',
  'not_found',
  'restored',
  'invalid',
  'too_large',
] as const;

function FailureDetails({ mutation, failure }: { mutation: Mutation; failure: MutationFailure }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSyncClient();
  const { askConfirmation } = useFeedback();
  const { getFieldLabel } = useFieldTexts(mutation.resource);
  const code = EXPLAINED_CODES.find(known => known === failure.code) ?? 'other';
  const editRoute = getEditRoute(mutation);
  const invalidLabels = code === 'invalid' ? [...new Set(failure.fields.map(getFieldLabel))] : [];

  const retry = useAction(() => sync.editQueue(queue => retryMutation(queue, mutation.id)));
  const discard = useAction(async () => {
    const dependentCount = listDiscardedMutations(sync.state.getQueue(), mutation.id).length - 1;
    const isConfirmed = await askConfirmation({
      title: t('sync.discardTitle'),
      message:
        dependentCount > 0
          ? t('sync.discardDependents', { count: dependentCount })
          : t('sync.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.editQueue(queue => discardMutation(queue, mutation.id));
    }
  });
  const isOffer = code === 'deleted' || code === 'restored';

  return (
    <>
      <Notice
        tone={code === 'restored' ? 'warning' : 'danger'}
        icon="alert-circle-outline"
        title={t(`sync.failure.${code}.title`)}
      >
        {[t(`sync.failure.${code}.message`), invalidLabels.join(', ')].join(' ').trim()}
      </Notice>
      {code === 'edit_conflict' && (
        <ConflictChoices mutation={mutation} fieldNames={failure.fields} />
      )}
      <Columns minimumWidth={90} gap={8}>
        {editRoute && code !== 'deleted' && (
          <Button
            variant={isOffer || code === 'edit_conflict' ? 'outline' : 'primary'}
            label={t('common.edit')}
            style={styles.button}
            onPress={() => navigation.dispatch(editRoute)}
          />
        )}
        {code !== 'edit_conflict' && (
          <Button
            variant={isOffer ? 'primary' : 'outline'}
            label={t(isOffer ? `sync.failure.${code}.action` : 'common.retry')}
            style={styles.button}
            onPress={retry.run}
          />
        )}
        <Button
          variant="dangerOutline"
          label={t('common.discard')}
          style={styles.button}
          onPress={discard.run}
        />
      </Columns>
    </>
  );
}

export function MutationCard({ mutation, isBlocked }: { mutation: Mutation; isBlocked: boolean }) {
  const { t } = useTranslation();
  const { resource, record, failure } = mutation;
  const patient = useRecord('patients', record.patientId);
  const { describeRecord } = useFieldTexts(resource);
  const change =
    mutation.action === 'delete' ? 'deleted' : isCreation(mutation) ? 'created' : 'edited';
  return (
    <Card style={failure ? styles.failedCard : styles.waitingCard}>
      <ListRow
        title={joinCaption(patient?.name, describeRecord(record))}
        caption={joinCaption(
          t(`sync.resource.${resource}`),
          t(`sync.change.${change}`),
          !failure && t(isBlocked ? 'sync.heldBack' : 'sync.mark.waiting'),
        )}
        leading={<IconDisc icon={RESOURCE_ICONS[resource]} />}
      />
      {failure && <FailureDetails mutation={mutation} failure={failure} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  failedCard: { paddingTop: 2, gap: 8 },
  waitingCard: { paddingVertical: 0 },
  button: { flexGrow: 1, paddingHorizontal: 4 },
});
