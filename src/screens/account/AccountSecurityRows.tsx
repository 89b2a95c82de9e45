import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconDisc } from '../../components/Disc';
import { ListRow } from '../../components/ListRow';
import { useWorkspace } from '../../context/SessionContext';
import { PracticeExportRow } from './PracticeExportRow';

export function AccountSecurityRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useWorkspace();
  return (
    <RowGroup>
      {sync && <PracticeExportRow />}
      <ListRow
        title={t('account.password.title')}
        leading={<IconDisc icon="key-outline" />}
        hasChevron
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <ListRow
        title={t('account.deletion.title')}
        titleColor="danger"
        leading={<IconDisc icon="account-remove-outline" tone="danger" />}
        hasChevron
        onPress={() => navigation.navigate('AccountDeletion')}
      />
    </RowGroup>
  );
}
