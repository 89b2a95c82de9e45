import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { useLanguage } from '../hooks/useLanguage';
import { LANGUAGE_NAMES, type Language } from '../i18n/languages';
import { IconDisc } from './Disc';
import { ListRow } from './ListRow';
import { OptionSheet } from './OptionSheet';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value: value as Language,
  label,
}));

export function LanguageRow() {
  const { t } = useTranslation();
  const { language, changeLanguage } = useLanguage();
  const selectLanguage = useAction(changeLanguage).run;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('settings.language')}
        caption={LANGUAGE_NAMES[language]}
        leading={<IconDisc icon="translate" />}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={OPTIONS}
          value={language}
          onSelect={selectLanguage}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
