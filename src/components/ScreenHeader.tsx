import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '../constants/theme';
import { useFormatter } from '../context/FormatterContext';
import { toWallClock } from '../helpers/calendar';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { AppText } from './AppText';
import { Avatar } from './Disc';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  /** Usually `IconButton`s. */
  actions?: ReactNode;
}

/** The header of a screen that was opened from another. */
export function ScreenHeader({ title, subtitle, actions }: Props & { subtitle?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.text}>
        <AppText variant="heading" role="heading" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

/** The header of a tab's first screen. */
export function TabHeader({ title, actions }: Props) {
  return (
    <View style={[styles.header, styles.wrapping]}>
      <AppText variant="largeTitle" role="heading" style={styles.tabTitle}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

/** The header of a role's home. `title` is the user's name. */
export function GreetingHeader({ title, actions }: Props) {
  const { t } = useTranslation();
  const { time } = toWallClock(useCurrentMinute(), useFormatter().timeZone);
  const period =
    time < '05:00' || time >= '18:00' ? 'evening' : time < '12:00' ? 'morning' : 'afternoon';
  return (
    <View style={styles.header}>
      <Avatar name={title} isRinged />
      <View style={styles.text}>
        <AppText variant="small" color="secondaryText" numberOfLines={1}>
          {t(`common.greeting.${period}`)}
        </AppText>
        <AppText variant="heading" role="heading" numberOfLines={2}>
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  text: { flex: 1 },
  tabTitle: { flexGrow: 1, flexShrink: 1 },
});
