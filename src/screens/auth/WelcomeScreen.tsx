import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SPRIG_PATH } from '../../constants/sprig';
import { colors, spacing } from '../../constants/theme';
import { useAccountSession } from '../../context/SessionContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { ScreenProps } from '../../types/navigation';

/** The name is a logo, so it keeps its size when the system text grows. */
const WORDMARK_SIZE = { fontSize: 44, lineHeight: 56 };

/** On a short poster the sprigs shrink toward the corner, away from the name. */
function Poster() {
  const layer = { width: '100%', height: '100%', viewBox: '0 0 390 520', style: styles.artwork };
  return (
    <>
      <Svg {...layer} preserveAspectRatio="xMaxYMax meet" aria-hidden>
        <Path
          d={SPRIG_PATH}
          fill={colors.brand}
          transform="translate(298 450) rotate(14) scale(3.5)"
        />
        <Path
          d={SPRIG_PATH}
          fill={colors.primaryOutline}
          transform="translate(218 466) rotate(-16) scale(2.25)"
        />
      </Svg>
      <Svg {...layer} preserveAspectRatio="none" aria-hidden>
        <Path d="M0 500L390 420V521H0Z" fill={colors.primaryOutline} />
        <Path d="M0 520L390 440V522H0Z" fill={colors.page} />
      </Svg>
    </>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const isFocused = useIsFocused();
  const reason = useStore(useAccountSession().state, state =>
    state.status === 'signedOut' ? state.reason : null,
  );
  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.poster}>
        <Poster />
        <AppText
          variant="largeTitle"
          allowFontScaling={false}
          color="onPrimary"
          role="heading"
          style={[styles.name, WORDMARK_SIZE, { marginTop: insets.top + spacing.xl }]}
        >
          {t('common.appName')}
        </AppText>
      </View>
      <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.md }]}>
        <AppText variant={hasLargeText ? 'heading' : 'largeTitle'}>
          {t('auth.welcome.title')}
        </AppText>
        <AppText color="secondaryText" style={styles.message}>
          {t('auth.welcome.message')}
        </AppText>
        {(reason === 'expired' || reason === 'deleted') && (
          <Notice tone="info" icon="information-outline">
            {t(`auth.welcome.${reason}`)}
          </Notice>
        )}
        <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          label={t('auth.signIn')}
          variant="outline"
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
  poster: { flexGrow: 1, minHeight: 260, overflow: 'hidden', backgroundColor: colors.primary },
  artwork: { position: 'absolute', bottom: -1 },
  name: { marginHorizontal: spacing.lg },
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
  message: { marginBottom: spacing.sm },
});
