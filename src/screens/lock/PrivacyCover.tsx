import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { SprigMark } from '../../components/SprigMark';
import { colors, spacing } from '../../constants/theme';

const MARK_SIZE = 132;

/** The app's mark on its colour, which is all that the app switcher shows. */
export function PrivacyCover({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  return (
    <View style={[styles.cover, style]}>
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="6 10 120 120" aria-hidden>
        <SprigMark frontColor={colors.primaryOutline} />
      </Svg>
      <AppText variant="largeTitle" color="onPrimary">
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.primary,
  },
});
