import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useAdapters } from '../../context/AdaptersContext';
import { useFormatter } from '../../context/FormatterContext';
import { createFileStem } from '../../helpers/fileName';
import { useAction } from '../../hooks/useAction';
import { useProfile } from '../../hooks/useRecords';
import { renderProgressReport, type ProgressReport } from './progressReport';

export function ShareReportButton(report: Omit<ProgressReport, 'author'>) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { sharing } = useAdapters();
  const author = useProfile();
  const shareReport = useAction(() =>
    sharing.sharePdf(
      createFileStem(t('evolution.report.title'), report.patientName),
      renderProgressReport({ ...report, author }, t, formatter),
    ),
  );
  return (
    <Button
      variant="outline"
      icon="export-variant"
      label={t('evolution.report.share')}
      isBusy={shareReport.isRunning}
      onPress={shareReport.run}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
