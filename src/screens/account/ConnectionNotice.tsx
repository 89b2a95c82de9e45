import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useIsOnline } from '../../hooks/useIsOnline';

/** For the changes that, unlike record edits, are not queued while offline. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Notice tone="info" icon="information-outline">
      {t('account.needsConnection')}
    </Notice>
  );
}
