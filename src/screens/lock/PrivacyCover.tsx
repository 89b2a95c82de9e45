import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { SPRIG_PATH } from '../../constants/sprig';
import { colors, spacing } from '../../constants/theme';

const MARK_SIZE = 132;

/** The app's mark on its colour, which is all that the app switcher shows. */
export function PrivacyCover({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation();
  return (
    <View style={[styles.cover, style]}>
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="10 10 120 120" aria-hidden>
        <Path
          d={SPRIG_PATH}
          fill={colors.brand}
          transform="translate(68 125) rotate(15) scale(1.1)"
        />
        <Path
          d={SPRIG_PATH}
          fill={colors.primaryOutline}
          transform="translate(61 125) rotate(-22) scale(0.76)"
        />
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
