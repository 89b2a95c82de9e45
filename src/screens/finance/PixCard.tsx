import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormSection } from '../../components/form/FormSection';
import { Notice } from '../../components/Notice';
import { colors } from '../../constants/theme';
import { useAdapters } from '../../context/AdaptersContext';
import { useFeedback } from '../../context/FeedbackContext';

const QR_CODE_SIZE = 184;

/** `code` is null until the Pix key and city are set. */
export function PixCard({ code }: { code: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useAdapters();
  const { showToast } = useFeedback();
  if (!code) {
    return (
      <Notice
        tone="info"
        icon="qrcode"
        onPress={() => navigation.navigate('SettingsForm', { section: 'pix' })}
      >
        {t('finance.pix.setUp')}
      </Notice>
    );
  }
  return (
    <FormSection title={t('finance.pix.title')} icon="qrcode">
      <View accessible role="img" aria-label={t('finance.pix.qrCode')} style={styles.qrCode}>
        <QRCode value={code} size={QR_CODE_SIZE} color={colors.text} />
      </View>
      <AppText variant="small" color="secondaryText" align="center" numberOfLines={1} selectable>
        {code}
      </AppText>
      <Button
        variant="outline"
        icon="content-copy"
        label={t('finance.pix.copy')}
        onPress={() => {
          sharing.copyText(code);
          showToast(t('finance.pix.copied'));
        }}
      />
    </FormSection>
  );
}

const styles = StyleSheet.create({ qrCode: { paddingVertical: 4, alignItems: 'center' } });
