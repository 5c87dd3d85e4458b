import {screen, userEvent} from '@testing-library/react-native';
import type {ComponentProps} from 'react';
import {userRecord, type User} from '../../../domain/account/user';
import {listOffers} from '../../../domain/billing/offers';
import {PREMIUM_PRODUCT_IDS} from '../../../domain/billing/products';
import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import {renderScreen} from '../../../test/app/renderScreen';
import {buildSubscription} from '../../../test/factories/billing';
import {FAKE_USER} from '../../../test/fakes/services';
import {SubscriptionScreen} from './SubscriptionScreen';

type Props = ComponentProps<typeof SubscriptionScreen>;

const OFFERS = listOffers([
  {productId: PREMIUM_PRODUCT_IDS.monthly, localizedPrice: '€6.99', priceCents: 699},
  {productId: PREMIUM_PRODUCT_IDS.yearly, localizedPrice: '€59.99', priceCents: 5999},
]);

function buildAccount(overrides: Partial<User> = {}): User {
  const createdAt = '2026-01-01T10:00:00.000Z';
  return userRecord.schema.parse({
    ...FAKE_USER,
    id: SINGLETON_ID,
    locale: 'en',
    createdAt,
    ...overrides,
  });
}

async function renderSubscription(overrides: Partial<Props> = {}) {
  const props: Props = {
    sectionTabs: null,
    refresh: {refreshing: false, onRefresh: jest.fn()},
    account: buildAccount(),
    catalog: {offers: OFFERS, error: null, onReload: jest.fn()},
    progress: {status: 'idle'},
    billing: {value: false, isSaving: false, error: null, onChange: jest.fn()},
    isOnline: true,
    onPurchase: jest.fn(),
    onRestore: jest.fn(),
    onManage: jest.fn(),
    onSwitchAccount: jest.fn(),
    onOpenFeature: jest.fn(),
    onOpenTerms: jest.fn(),
    onOpenPrivacy: jest.fn(),
    ...overrides,
  };
  await renderScreen(<SubscriptionScreen {...props} />);
  return props;
}

function queryPurchaseButton() {
  return screen.queryByRole('button', {name: /Upgrade to Premium|Get Premium again/});
}

test('buys the selected offer', async () => {
  const {onPurchase} = await renderSubscription();

  await userEvent.press(screen.getByRole('radio', {name: /Monthly/}));
  await userEvent.press(screen.getByRole('button', {name: 'Upgrade to Premium'}));

  expect(onPurchase).toHaveBeenCalledWith('it.daparte.app.premium.monthly');
});

test('disables buying while offline', async () => {
  await renderSubscription({isOnline: false});

  expect(queryPurchaseButton()).toBeDisabled();
});

test('offers no second purchase while a paid one is unverified', async () => {
  await renderSubscription({progress: {status: 'unverified'}});

  expect(queryPurchaseButton()).toBeNull();
});

test('offers no second purchase while a subscription is on hold', async () => {
  const subscription = buildSubscription({status: 'expired', isAutoRenewing: true});

  await renderSubscription({account: buildAccount({subscription})});

  expect(queryPurchaseButton()).toBeNull();
});

test('shows the renewal date in Rome time', async () => {
  const subscription = buildSubscription({expiresAt: '2026-11-15T23:30:00.000Z'});

  await renderSubscription({account: buildAccount({plan: 'premium', subscription})});

  expect(screen.getByText('Renews on 16 Nov 2026')).toBeOnTheScreen();
});
