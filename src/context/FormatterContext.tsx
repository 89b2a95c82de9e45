import { createContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toWallClock } from '../helpers/calendar';
import { createFormatter, type Formatter } from '../helpers/formatter';
import { createValidators, type Validators } from '../helpers/validation';
import { useCurrentMinute } from '../hooks/useCurrentMinute';
import { matchLanguage } from '../i18n/languages';
import { useRequiredContext } from './useRequiredContext';

const FormatterContext = createContext<Formatter | null>(null);

interface Props {
  timeZone: string;
  currency: string;
  children: ReactNode;
}

/** Its consumers render again when the language, a setting or the day changes. */
export function FormatterProvider({ timeZone, currency, children }: Props) {
  const { t, i18n } = useTranslation();
  const language = matchLanguage(i18n.language);
  const today = toWallClock(useCurrentMinute(), timeZone).date;
  const formatter = useMemo(
    () => createFormatter({ language, timeZone, currency, today, t }),
    [language, timeZone, currency, today, t],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

/** Formats in the practice's time zone for a nutritionist, and in the phone's otherwise. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterProvider');
}

export function useValidators(): Validators {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(() => createValidators(t, formatter), [t, formatter]);
}
