import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Avatar, IconDisc } from '../../components/Disc';
import { LanguageRow } from '../../components/LanguageRow';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { useCompanionClient, useCompanionState } from '../../context/CompanionContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/SessionContext';
import type { CompanionSnapshot } from '../../domain/companion';
import { useAction } from '../../hooks/useAction';
import { listReadings } from '../../sync/companionState';
import { AccountSecurityRows } from '../account/AccountSecurityRows';
import { SignOutButton } from '../account/SignOutButton';

function PracticeSection({ nutritionist }: Pick<CompanionSnapshot, 'nutritionist'>) {
  const { t } = useTranslation();
  const { askConfirmation, showToast } = useFeedback();
  const client = useCompanionClient();
  const { name, registerNumber } = nutritionist;

  const leave = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('companion.leave.title'),
      message: t('companion.leave.message', { name }),
      confirmLabel: t('companion.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await client.leavePractice();
      showToast(t('companion.leave.done'));
    }
  });

  return (
    <>
      <SectionTitle title={t('companion.account.nutritionist')} />
      <RowGroup>
        <ListRow title={name} caption={registerNumber} leading={<Avatar name={name} />} />
        <ListRow
          title={t('companion.leave.action')}
          titleColor="danger"
          leading={<IconDisc icon="link-variant-off" tone="danger" />}
          onPress={leave.run}
        />
      </RowGroup>
    </>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const state = useCompanionState();
  return (
    <Screen header={<TabHeader title={t('companion.tabs.account')} />}>
      <ScrollContent>
        <RowGroup>
          <ListRow title={user.name} caption={user.email} leading={<Avatar name={user.name} />} />
          <LanguageRow />
        </RowGroup>
        {state.snapshot && <PracticeSection nutritionist={state.snapshot.nutritionist} />}
        <SectionTitle title={t('companion.account.security')} />
        <AccountSecurityRows />
        <SignOutButton unsentCount={listReadings(state, 'queued').length} />
      </ScrollContent>
    </Screen>
  );
}
