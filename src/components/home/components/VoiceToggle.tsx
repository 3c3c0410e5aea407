import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';
import { setIsVoiceOn, showToast, usePreferencesStore } from '../../../stores';
import { IconButton } from '../../ui';

export function VoiceToggle() {
  const { t } = useTranslation();
  const isVoiceOn = usePreferencesStore((state) => state.isVoiceOn);

  function handlePress() {
    setIsVoiceOn(!isVoiceOn);
    showToast(t(isVoiceOn ? 'home.voice.turnedOff' : 'home.voice.turnedOn'));
  }

  return (
    <IconButton
      icon={isVoiceOn ? Volume2 : VolumeX}
      color={isVoiceOn ? 'textPrimary' : 'warning'}
      label={t(isVoiceOn ? 'home.voice.turnOff' : 'home.voice.turnOn')}
      onPress={handlePress}
    />
  );
}
