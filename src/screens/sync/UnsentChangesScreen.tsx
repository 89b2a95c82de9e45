import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenFooter, useContentBottomPadding } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../constants/theme';
import { useSyncClient } from '../../context/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useQueue } from '../../hooks/useQueue';
import { listBlockedMutations, retryMutation } from '../../sync/queueRules';
import { MutationCard } from './MutationCard';

/** Every queued change: the failed ones first, with their ways out, then those that wait. */
export function UnsentChangesScreen() {
  const { t } = useTranslation();
  const sync = useSyncClient();
  const queue = useQueue();
  const paddingBottom = useContentBottomPadding();
  const failed = queue.filter(({ failure }) => failure !== null);
  const waiting = queue.filter(({ failure }) => failure === null);
  const blocked = new Set(listBlockedMutations(queue));
  const lostIds = failed.filter(({ failure }) => failure?.code === 'restored').map(({ id }) => id);
  const sendAllAgain = useAction(() =>
    sync.editQueue(current => lostIds.reduce(retryMutation, current)),
  );

  return (
    <Screen header={<ScreenHeader title={t('sync.title')} />}>
      <FlashList
        data={[...failed, ...waiting]}
        keyExtractor={mutation => mutation.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.md, paddingBottom }}
        ListEmptyComponent={
          <EmptyState title={t('sync.allSynced')} message={t('sync.allSyncedMessage')} />
        }
        renderItem={({ item }) => (
          <View style={styles.item}>
            <MutationCard key={item.id} mutation={item} isBlocked={blocked.has(item)} />
          </View>
        )}
      />
      {lostIds.length > 1 && (
        <ScreenFooter>
          <Button
            label={t('sync.sendAllAgain', { count: lostIds.length })}
            onPress={sendAllAgain.run}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: spacing.card } });
