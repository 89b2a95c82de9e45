import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing, tones } from '../../constants/theme';
import { useFormatter } from '../../context/FormatterContext';
import { isBlocking } from '../../domain/appointments';
import type { DayBlock } from '../../domain/dayLayout';
import { MINUTES_PER_HOUR } from '../../domain/periods';
import { toWallClock } from '../../helpers/calendar';
import { getFirstName, getInitials, joinCaption } from '../../helpers/text';
import { useRecordSyncState } from '../../hooks/useQueue';
import { useRecord } from '../../hooks/useRecords';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { STATUS_APPEARANCES, useAppointmentTexts } from './appointmentAppearance';

const SYNC_ICONS = { waiting: 'cloud-upload-outline', failed: 'alert-circle-outline' } as const;
/** The screen width, at normal text size, from which a week's column fits a first name. */
const FIRST_NAME_MINIMUM_WIDTH = 375;
const COMPACT_RADIUS = 8;

interface Props {
  block: DayBlock;
  minuteHeight: number;
  /** For a column of the week view. */
  isCompact: boolean;
  onPress(): void;
}

export function AppointmentBlock({ block, minuteHeight, isCompact, onPress }: Props) {
  const { appointment, startMinute, endMinute, columnIndex, columnCount } = block;
  const { status, type } = appointment;
  const { t } = useTranslation();
  const { timeZone, formatDay } = useFormatter();
  const { formatCaption } = useAppointmentTexts();
  const { width, fontScale } = useWindowDimensions();
  const name = useRecord('patients', appointment.patientId)?.name ?? '';
  const syncState = useRecordSyncState(appointment.id);

  const appearance = STATUS_APPEARANCES[status];
  const { text: color, tint } = tones[syncState === 'failed' ? 'danger' : appearance.tone];
  const statusIcon =
    status === 'scheduled' && type === 'online' ? 'video-outline' : appearance.icon;
  const iconSize = isCompact ? 13 : 20;
  const syncText = syncState !== 'synced' && t(`sync.mark.${syncState}`);
  const statusText = t(`schedule.status.${status}`);
  const nameStyle = [{ color }, status === 'cancelled' && styles.cancelled];
  const caption = joinCaption(formatCaption(appointment), syncText);
  const fitsFirstName = width / fontScale / columnCount >= FIRST_NAME_MINIMUM_WIDTH;
  // Part of the accessible name too, since voice control matches the visible text.
  const initials = isCompact && !fitsFirstName && getInitials(name);
  const dayText = formatDay(toWallClock(appointment.start, timeZone).date);

  return (
    <View
      style={[
        styles.frame,
        {
          top: startMinute * minuteHeight,
          height: (endMinute - startMinute) * minuteHeight,
          left: `${(columnIndex / columnCount) * 100}%`,
          width: `${100 / columnCount}%`,
        },
      ]}
    >
      <Touchable
        aria-label={joinCaption(name, caption, statusText, dayText, initials)}
        onPress={() => onPress()}
        style={[
          styles.block,
          { backgroundColor: tint, borderRadius: isCompact ? COMPACT_RADIUS : radii.input },
          !isBlocking(appointment) && [styles.freed, { borderColor: color }],
        ]}
      >
        <View
          style={[
            styles.label,
            isCompact ? styles.compact : styles.wide,
            { maxHeight: MINUTES_PER_HOUR * minuteHeight },
          ]}
        >
          {isCompact ? (
            <AppText variant="smallLabel" numberOfLines={1} style={nameStyle}>
              {initials || getFirstName(name)}
            </AppText>
          ) : (
            <View style={styles.texts}>
              <AppText variant="bodyStrong" numberOfLines={1} style={nameStyle}>
                {name}
              </AppText>
              <AppText variant="small" numberOfLines={1} style={{ color }}>
                {caption}
              </AppText>
            </View>
          )}
          <View style={isCompact && styles.iconRow}>
            <Icon name={statusIcon} size={iconSize} color={color} />
            {syncState !== 'synced' && (
              <Icon name={SYNC_ICONS[syncState]} size={iconSize} color={color} />
            )}
          </View>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', padding: 1 },
  block: { flex: 1, overflow: 'hidden' },
  freed: { borderWidth: 1, borderStyle: 'dashed' },
  /** Fills at most the first hour, so that a long appointment is named where it starts. */
  label: { flex: 1, alignItems: 'center' },
  wide: { paddingHorizontal: spacing.card, flexDirection: 'row', gap: spacing.xs },
  compact: { justifyContent: 'center' },
  iconRow: { flexDirection: 'row' },
  texts: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
