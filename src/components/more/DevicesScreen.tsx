import { useQuery } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import {
  useApiQueries,
  useErrorText,
  useIsOnline,
  useRefresh,
} from '../../hooks';
import { queryKeys } from '../../services';
import { showToast } from '../../stores';
import type { Device } from '../../types';
import { formatRelativeDay, toDay } from '../../utils';
import {
  Card,
  ConfirmDialog,
  IconButton,
  IconCircle,
  ListRow,
  QueryFallback,
  Screen,
  SkeletonList,
  Text,
} from '../ui';
import { useRemoveDevice } from './hooks/securityMutations';
import { useSelection } from './hooks/useSelection';

export function DevicesScreen() {
  const { t } = useTranslation();
  const { describeError } = useErrorText();
  const isOnline = useIsOnline();
  const devices = useQuery(useApiQueries().devices());
  const refresh = useRefresh(queryKeys.devices);
  const removal = useRemoveDevice();
  const { item: selected, isOpen, open, close } = useSelection<Device>();

  function getName(device: Device) {
    return device.name || t('more.devices.unnamed');
  }

  function handleSelect(device: Device) {
    removal.reset();
    open(device);
  }

  function handleRemoved() {
    close();
    showToast(t('more.devices.removed'));
  }

  function renderDevice(device: Device) {
    return (
      <ListRow
        key={device.id}
        left={
          <IconCircle
            icon={Smartphone}
            tone={device.isCurrent ? 'success' : 'neutral'}
          />
        }
        title={getName(device)}
        subtitle={
          device.isCurrent
            ? t('more.devices.current')
            : t('more.devices.lastUsed', {
                day: formatRelativeDay(toDay(device.lastUsedAt)),
              })
        }
        right={
          <IconButton
            icon={Trash2}
            label={t('more.devices.removeNamed', { name: getName(device) })}
            variant="plain"
            color="danger"
            isDisabled={!isOnline}
            onPress={() => handleSelect(device)}
          />
        }
      />
    );
  }

  return (
    <Screen title={t('more.devices.title')} onRefresh={refresh}>
      <Text color="textSecondary">{t('more.devices.introduction')}</Text>
      {devices.data ? (
        <Card variant="list">{devices.data.items.map(renderDevice)}</Card>
      ) : (
        <QueryFallback
          query={devices}
          skeleton={<SkeletonList rowCount={2} />}
        />
      )}
      {selected && (
        <ConfirmDialog
          isVisible={isOpen}
          title={t('more.devices.removeTitle', { name: getName(selected) })}
          message={t(
            selected.isCurrent
              ? 'more.devices.removeCurrentMessage'
              : 'more.devices.removeMessage'
          )}
          confirmLabel={t('more.devices.remove')}
          error={removal.error ? describeError(removal.error) : undefined}
          isDestructive
          isBusy={removal.isPending}
          onConfirm={() =>
            removal.mutate(selected, { onSuccess: handleRemoved })
          }
          onCancel={close}
        />
      )}
    </Screen>
  );
}
