import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

export function RetentionNotice() {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" icon="scale-balance" title={t('account.retention.title')}>
      {t('account.retention.message')}
    </Notice>
  );
}
