import Languages from 'lucide-react-native/icons/languages';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage, languageNames } from '../../../locales';
import {
  setIsVoiceOn,
  setLanguage,
  usePreferencesStore,
} from '../../../stores';
import type { Language } from '../../../types';
import { ListRow, OptionPickerModal } from '../../ui';
import type { PickerOption } from '../../ui';
import { SettingsSection } from './SettingsSection';

export function PreferencesSection() {
  const { t } = useTranslation();
  const { language, isVoiceOn } = usePreferencesStore();
  const [openPicker, setOpenPicker] = useState<'voice' | 'language'>();
  const voice = isVoiceOn ? 'on' : 'off';

  const voiceOptions = (['on', 'off'] as const).map((value) => ({
    value,
    label: t(`more.voice.${value}.label`),
    description: t(`more.voice.${value}.description`),
  }));
  const languageOptions: PickerOption<Language | null>[] = [
    { value: 'en', label: languageNames.en },
    { value: 'hi', label: languageNames.hi },
    { value: null, label: t('more.language.followPhone') },
  ];

  function closePicker() {
    setOpenPicker(undefined);
  }

  return (
    <>
      <SettingsSection title={t('more.sections.app')}>
        <ListRow
          icon={isVoiceOn ? Volume2 : VolumeX}
          title={t('more.voice.title')}
          value={t(`more.voice.${voice}.label`)}
          hasChevron
          onPress={() => setOpenPicker('voice')}
        />
        <ListRow
          icon={Languages}
          title={t('more.language.title')}
          value={languageNames[getLanguage()]}
          hasChevron
          onPress={() => setOpenPicker('language')}
        />
      </SettingsSection>
      <OptionPickerModal
        isVisible={openPicker === 'voice'}
        title={t('more.voice.title')}
        options={voiceOptions}
        value={voice}
        onSelect={(value) => setIsVoiceOn(value === 'on')}
        onClose={closePicker}
      />
      <OptionPickerModal
        isVisible={openPicker === 'language'}
        title={t('more.language.title')}
        options={languageOptions}
        value={language}
        onSelect={setLanguage}
        onClose={closePicker}
      />
    </>
  );
}
