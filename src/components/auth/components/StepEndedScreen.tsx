import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../../hooks';
import type { RootNavigation } from '../../../navigation/types';
import { Button, EmptyState, Screen } from '../../ui';
import type { StepEndReason } from '../utils/findStepEndReason';
import { SupportContact } from './SupportContact';

interface StepEndedScreenProps {
  reason: StepEndReason;
}

/** Replaces a sign-in or recovery step that no further attempt can pass. */
export function StepEndedScreen({ reason }: StepEndedScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const title = t(`auth.stepEnded.${reason}.title`);
  useAnnouncement(title);

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('auth.stepEnded.backToSignIn')}
            onPress={() => navigation.popToTop()}
          />
          <SupportContact />
        </>
      }
    >
      <EmptyState
        icon={reason === 'expired' ? Clock : LifeBuoy}
        tone="warning"
        size="large"
        title={title}
        message={t(`auth.stepEnded.${reason}.message`)}
      />
    </Screen>
  );
}
