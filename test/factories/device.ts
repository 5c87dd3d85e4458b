import type {Reminder} from '../../src/services/device/Notifications';

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: 'reminder-1',
    epochMs: Date.UTC(2099, 5, 23, 7),
    title: 'F24 due in 7 days',
    body: 'Saldo and first acconto',
    data: {deadlineId: 'june'},
    ...overrides,
  };
}

/** The start of a JPEG: a JFIF segment, then big-endian EXIF with a width and an orientation. */
export function buildJpegHeader(orientation: number): Buffer {
  const fields = [
    'ffd8',
    'ffe0 0010 4a46494600 0101 00 0001 0001 0000',
    'ffe1 002e 457869660000',
    '4d4d 002a 00000008',
    '0002',
    '0100 0003 00000001 0fa00000',
    `0112 0003 00000001 000${orientation}0000`,
    '00000000',
  ];
  return Buffer.from(fields.join('').replace(/ /g, ''), 'hex');
}

/** A subscription as the native half of react-native-iap reports it. */
export function buildNativeProduct(overrides: Record<string, unknown> = {}) {
  return {
    id: 'it.daparte.app.premium.yearly',
    title: 'Premium',
    description: 'One year',
    type: 'subs',
    platform: 'ios',
    currency: 'EUR',
    displayPrice: '59,99 €',
    price: 59.99,
    ...overrides,
  };
}

/** A purchase as the native half of react-native-iap reports it. */
export function buildNativePurchase(overrides: Record<string, unknown> = {}) {
  return {
    id: '2000000001',
    transactionId: '2000000001',
    productId: 'it.daparte.app.premium.yearly',
    transactionDate: Date.UTC(2026, 9, 1),
    store: 'apple',
    purchaseState: 'purchased',
    purchaseToken: 'store-token',
    quantity: 1,
    isAutoRenewing: true,
    ...overrides,
  };
}
