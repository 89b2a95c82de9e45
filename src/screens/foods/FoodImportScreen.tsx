import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen, ScreenFooter, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useFormatter } from '../../context/FormatterContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ImportIntroduction } from './import/ImportIntroduction';
import { ImportCounts, ImportReport } from './import/ImportReport';
import { ImportReview } from './import/ImportReview';
import { useFoodImport } from './import/useFoodImport';

export function FoodImportScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { review, result, failure, isUploading, pickFile, updateMapping, confirmImport } =
    useFoodImport();

  function renderContent() {
    if (result) {
      return (
        <ImportReport result={result}>
          <ImportCounts result={result} isDone />
          {result.skippedRows.length === 0 && (
            <EmptyState
              icon="check"
              title={t('foodImport.done.title')}
              message={t('foodImport.done.message')}
            />
          )}
        </ImportReport>
      );
    }
    if (review) {
      const isDisabled = isUploading || !isOnline;
      return (
        <ImportReview preview={review.preview} isDisabled={isDisabled} onChange={updateMapping} />
      );
    }
    if (isUploading) {
      return (
        <ScrollContent>
          <Skeleton rowCount={6} />
        </ScrollContent>
      );
    }
    return <ImportIntroduction />;
  }

  function getPrimaryAction(): ButtonProps {
    if (result) {
      return { label: t('common.done'), onPress: navigation.goBack };
    }
    const state = { isBusy: isUploading, isDisabled: !isOnline };
    if (!review) {
      const label = t(isUploading ? 'foodImport.reading' : 'foodImport.chooseFile');
      return { ...state, label, icon: 'folder-open-outline', onPress: pickFile };
    }
    const { newCount, isMappingComplete } = review.preview;
    if (newCount === 0) {
      const label = t(isMappingComplete ? 'foodImport.nothingNew' : 'foods.import');
      return { ...state, label, isDisabled: true, onPress: confirmImport };
    }
    const label = t('foodImport.confirm', { count: newCount, total: formatNumber(newCount) });
    return { ...state, label, onPress: confirmImport };
  }

  const canChangeFile = review && !result && isOnline;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('foods.import')}
          subtitle={review?.file.name}
          actions={
            canChangeFile && (
              <IconButton
                icon="folder-open-outline"
                label={t('foodImport.chooseAnotherFile')}
                onPress={() => !isUploading && pickFile()}
              />
            )
          }
        />
      }
    >
      {renderContent()}
      <ScreenFooter>
        {!isOnline && !result && (
          <Notice tone="info" icon="wifi-off" title={t('foodImport.offline')} />
        )}
        {isOnline && failure && (
          <Notice tone="danger" icon="alert-circle-outline">
            {failure.message}
          </Notice>
        )}
        {isOnline && failure?.retry && (
          <Button variant="outline" label={t('common.retry')} onPress={failure.retry} />
        )}
        <Button {...getPrimaryAction()} />
      </ScreenFooter>
    </Screen>
  );
}
