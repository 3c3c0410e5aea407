import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

const QUIET_ZONE_MODULES = 4;
const MIN_MODULE_COUNT = 29;
// Percent-encoded Hindi makes a long URI; less error correction keeps its modules large enough to scan.
const LONG_URI_LENGTH = 250;

interface UpiQrCodeProps {
  upiUri: string;
  /** Includes the white margin that scanners need. */
  size: number;
}

export const UpiQrCode = memo(function UpiQrImage({
  upiUri,
  size,
}: UpiQrCodeProps) {
  const { t } = useTranslation();
  // The library takes the margin in points. Underestimating the modules per side errs towards a wider one.
  const moduleCount = Math.max(MIN_MODULE_COUNT, Math.sqrt(upiUri.length * 9));

  return (
    <View accessible role="img" aria-label={t('collect.qr.label')}>
      <QRCode
        value={upiUri}
        size={size}
        quietZone={(size * QUIET_ZONE_MODULES) / moduleCount}
        ecl={upiUri.length > LONG_URI_LENGTH ? 'L' : 'M'}
      />
    </View>
  );
});
