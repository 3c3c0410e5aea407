import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../hooks';
import { Button, ButtonRow, OffscreenView } from '../../ui';
import { useShareView } from '../hooks/useShareView';
import { ArrivingPayments } from './ArrivingPayments';
import { Poster, POSTER_WIDTH } from './Poster';
import { QrPanel } from './QrPanel';
import { VpaStatusNotice } from './VpaStatusNotice';

/** The business's permanent QR. It needs no request, so it also shows offline. */
export function ShopQr() {
  const { t } = useTranslation();
  const { business } = useMe();
  const panel = useShareView('bohni-shop-qr');
  const poster = useShareView('bohni-poster');
  const message = t('collect.share.anyAmount', {
    name: business.displayName,
    url: business.staticPaymentUrl,
  });

  return (
    <>
      <VpaStatusNotice />
      <QrPanel ref={panel.viewRef} upiUri={business.staticUpiUri} />
      <ButtonRow>
        <Button
          variant="neutral"
          icon={Share2}
          label={t('collect.share.action')}
          onPress={() => panel.shareView(message)}
        />
        <Button
          variant="neutral"
          icon={Download}
          label={t('collect.poster.action')}
          onPress={() => poster.shareView()}
        />
      </ButtonRow>
      <ArrivingPayments />
      <OffscreenView ref={poster.viewRef} width={POSTER_WIDTH}>
        <Poster business={business} />
      </OffscreenView>
    </>
  );
}
