import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import {
  useAnnouncement,
  useIsOnline,
  usePulse,
  useSecondsUntil,
  useTransaction,
} from '../../../hooks';
import { colors, radius, sizes, spacing, tones } from '../../../theme';
import type { CollectionRequest } from '../../../types';
import { formatCountdown } from '../../../utils';
import { Card, Text } from '../../ui';
import { getDeadline } from '../utils/deadline';

interface WaitingCardProps {
  request: CollectionRequest;
}

function PulsingDot() {
  const opacity = usePulse();
  return (
    <Animated.View style={[styles.halo, { opacity }]}>
      <View style={styles.dot} />
    </Animated.View>
  );
}

function FailureReason({ transactionId }: { transactionId: string }) {
  const reason = useTransaction(transactionId).data?.reason;
  return reason ? <Text variant="labelMedium">{reason}</Text> : null;
}

export function WaitingCard({ request }: WaitingCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deadline = getDeadline(request);
  const lifetimeSeconds = Math.round(
    (deadline - Date.parse(request.createdAt)) / 1000
  );
  // The clock offset is only accurate to a second or two, which must not read as 15:01.
  const secondsLeft = Math.min(useSecondsUntil(deadline), lifetimeSeconds);
  const isFailed = request.status === 'failed';
  const status = t(isFailed ? 'collect.scan.failed' : 'collect.scan.waiting');
  useAnnouncement(status);

  return (
    <Card style={[styles.card, isFailed && styles.failedCard]}>
      <View style={styles.row}>
        {isFailed ? (
          <CircleX color={colors.danger} size={sizes.icon} />
        ) : (
          <PulsingDot />
        )}
        <Text
          variant="bodyMedium"
          color={isFailed ? 'danger' : 'textPrimary'}
          style={styles.status}
        >
          {status}
        </Text>
        <Text role="timer" variant="label" color="textSecondary" isTabular>
          {t('collect.timeLeft', { time: formatCountdown(secondsLeft) })}
        </Text>
      </View>
      {isFailed && request.transactionId && (
        <FailureReason transactionId={request.transactionId} />
      )}
      {(isFailed || !isOnline) && (
        <Text variant="label" color="textSecondary">
          {t(isOnline ? 'collect.scan.failedAdvice' : 'collect.scan.offline')}
        </Text>
      )}
      <View style={styles.track}>
        <View
          style={[
            styles.progress,
            { width: `${(100 * secondsLeft) / lifetimeSeconds}%` },
          ]}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.xs },
  failedCard: { backgroundColor: tones.danger.tint },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: { flex: 1 },
  halo: {
    padding: 5,
    borderRadius: radius.round,
    backgroundColor: tones.warning.tint,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.secondary,
  },
  track: {
    height: 4,
    marginVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  progress: { height: '100%', backgroundColor: colors.secondary },
});
