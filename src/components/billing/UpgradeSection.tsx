import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CheckoutProgress} from '../../../domain/billing/CheckoutProgress';
import type {Offer} from '../../../domain/billing/offers';
import type {ProductId} from '../../../domain/billing/products';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Column, Row} from '../common/Stack';
import {ErrorMessage} from '../feedback/ErrorMessage';
import {Notice} from '../feedback/Notice';
import {OfferCard, OfferCardSkeleton} from './OfferCard';

/** `offers` is empty while it loads and after `error`. */
export interface OfferCatalog {
  offers: Offer[];
  error: ErrorDetails | null;
  onReload: () => void;
}

interface Props {
  catalog: OfferCatalog;
  status: CheckoutProgress['status'];
  /** The result of the latest attempt, shown above the button. */
  notice: ReactNode;
  hasSubscribedBefore: boolean;
  isOnline: boolean;
  onPurchase: (productId: ProductId) => void;
  onRestore: () => void;
}

export function UpgradeSection({
  catalog: {offers, error, onReload},
  status,
  notice,
  hasSubscribedBefore,
  isOnline,
  onPurchase,
  onRestore,
}: Props) {
  const {t} = useTranslation();
  const [selectedProductId, setSelectedProductId] = useState<ProductId | null>(null);
  const selectedOffer = offers.find(({productId}) => productId === selectedProductId) ?? offers[0];
  const isPurchasing = status === 'purchasing' || status === 'verifying';
  const purchaseAction = hasSubscribedBefore ? 'resubscribe' : 'upgrade';

  // The user has paid, and only the account record is behind. They must not buy again.
  if (status === 'unverified' || status === 'activated') {
    return notice;
  }
  return (
    <>
      {selectedOffer && (
        <Row role="radiogroup" aria-label={t('billing.checkout.offers')} gap={10} align="stretch">
          {offers.map(offer => (
            <OfferCard
              key={offer.productId}
              offer={offer}
              isSelected={offer === selectedOffer}
              disabled={isPurchasing}
              onSelect={() => setSelectedProductId(offer.productId)}
            />
          ))}
        </Row>
      )}
      {!selectedOffer && !error && (
        <Row
          accessible
          role="progressbar"
          aria-label={t('billing.checkout.loadingPrices')}
          gap={10}>
          <OfferCardSkeleton />
          <OfferCardSkeleton />
        </Row>
      )}
      {!selectedOffer && error && isOnline && (
        <Card gap={12}>
          <ErrorMessage error={error} />
          <Button
            variant="secondary"
            icon="refresh-cw"
            label={t('common.retry')}
            onPress={onReload}
          />
        </Card>
      )}
      {notice}
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="cloud-off"
          title={t('billing.checkout.offline.title')}
          message={t('billing.checkout.offline.message')}
        />
      )}
      <Column gap={4}>
        <Button
          label={t(`billing.checkout.${isPurchasing ? status : purchaseAction}`)}
          variant={status === 'pending' ? 'secondary' : 'primary'}
          isLoading={isPurchasing}
          disabled={!selectedOffer || !isOnline || status === 'restoring'}
          onPress={() => selectedOffer && onPurchase(selectedOffer.productId)}
        />
        <Button
          variant="link"
          label={t('billing.checkout.restore')}
          isLoading={status === 'restoring'}
          disabled={!isOnline || isPurchasing}
          onPress={onRestore}
        />
      </Column>
    </>
  );
}
