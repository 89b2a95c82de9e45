import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';
import { useAdapters } from '../context/AdaptersContext';
import { useAction } from './useAction';

/** Opens a prefilled message: in WhatsApp when `phone` is a usable number, else in the share sheet. */
export function useMessaging() {
  const { sharing, deviceLocale } = useAdapters();

  function findWhatsAppNumber(phone: string | null): string | undefined {
    const parsed = parsePhoneNumberFromString(
      phone ?? '',
      deviceLocale.getCountry() as CountryCode,
    );
    return parsed?.isPossible() ? parsed.number.slice(1) : undefined;
  }

  const { run: sendMessage } = useAction(async (phone: string | null, text: string) => {
    const number = findWhatsAppNumber(phone);
    if (!number) {
      return sharing.shareText(text);
    }
    // The app's own scheme fails when WhatsApp is missing, and sends no text to a web site.
    await sharing
      .openUrl(`whatsapp://send?phone=${number}&text=${encodeURIComponent(text)}`)
      .catch(() => sharing.shareText(text));
  });

  return { sendMessage };
}
