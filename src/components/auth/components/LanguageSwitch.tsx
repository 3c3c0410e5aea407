import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { getLanguage, languageNames } from '../../../locales';
import { setLanguage } from '../../../stores';
import { Chip } from '../../ui';

/** Offers the other language under its own name, for a user who cannot read the current one. */
export function LanguageSwitch() {
  const { t } = useTranslation();
  const otherLanguage = getLanguage() === 'en' ? 'hi' : 'en';
  const name = languageNames[otherLanguage];
  return (
    <Chip
      label={name}
      accessibilityLabel={t('auth.signIn.switchLanguage', { name })}
      icon={Languages}
      onPress={() => setLanguage(otherLanguage)}
    />
  );
}
