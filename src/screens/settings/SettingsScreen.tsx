import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Avatar, IconDisc } from '../../components/Disc';
import { LanguageRow } from '../../components/LanguageRow';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePendingRecordingCount } from '../../context/ConsultationContext';
import { useFormatter } from '../../context/FormatterContext';
import { useWorkspace } from '../../context/SessionContext';
import { PIX_CURRENCY } from '../../domain/pix';
import { joinCaption } from '../../helpers/text';
import { getCityName } from '../../helpers/timeZoneNames';
import { useQueue } from '../../hooks/useQueue';
import { useProfile } from '../../hooks/useRecords';
import type { ScreenProps, SettingsSection } from '../../types/navigation';
import { AccountSecurityRows } from '../account/AccountSecurityRows';
import { SignOutButton } from '../account/SignOutButton';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { formatMoney, language } = useFormatter();
  const { user } = useWorkspace();
  const profile = useProfile();
  const unsentCount = useQueue().length;
  const pendingRecordingCount = usePendingRecordingCount();
  const openSection = (section: SettingsSection) => () =>
    navigation.navigate('SettingsForm', { section });

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            title={profile.name}
            caption={user.email}
            leading={<Avatar name={profile.name} isRinged />}
            hasChevron
            onPress={openSection('profile')}
          >
            <AppText variant="caption" color={profile.registerNumber ? 'secondaryText' : 'primary'}>
              {profile.registerNumber || t('settings.registerNumberMissing')}
            </AppText>
          </ListRow>
        </RowGroup>
        <RowGroup>
          <ListRow
            title={t('settings.consultations')}
            caption={t('settings.consultationsCaption', {
              price: formatMoney(profile.defaultPrice),
              duration: profile.defaultDurationMin,
            })}
            leading={<IconDisc icon="calendar-clock-outline" />}
            hasChevron
            onPress={openSection('consultations')}
          />
          {profile.currency === PIX_CURRENCY && (
            <ListRow
              title={t('settings.pix')}
              caption={profile.pixKey || t('settings.pixMissing')}
              leading={<IconDisc icon="qrcode" />}
              hasChevron
              onPress={openSection('pix')}
            />
          )}
          <ListRow
            title={t('settings.region')}
            caption={joinCaption(profile.currency, getCityName(profile.timeZone, language))}
            leading={<IconDisc icon="earth" />}
            hasChevron
            onPress={openSection('region')}
          />
          <LanguageRow />
          <ListRow
            title={t('sync.title')}
            caption={
              unsentCount > 0
                ? t('settings.unsentCount', { count: unsentCount })
                : t('sync.allSynced')
            }
            leading={
              <IconDisc
                icon={unsentCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'}
                tone={unsentCount > 0 ? 'warning' : 'success'}
              />
            }
            hasChevron
            onPress={() => navigation.navigate('UnsentChanges')}
          />
        </RowGroup>
        <AccountSecurityRows />
        <SignOutButton unsentCount={unsentCount + pendingRecordingCount} />
      </ScrollContent>
    </Screen>
  );
}
