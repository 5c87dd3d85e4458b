import {createPrivateKey} from 'node:crypto';
import {GoogleAuth} from 'google-auth-library';
import {memoize} from '../../core/memoize';
import {getSetting} from '../../core/settings';
import type {BillingGateway} from '../BillingGateway';
import {createAppStoreGateway} from './appStoreGateway';
import {createGooglePlayGateway} from './googlePlayGateway';

/** "Apple Root CA - G3", which is valid until April 2039. */
const APPLE_ROOT_FINGERPRINT =
  '63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79';

function connectAppStore(): BillingGateway {
  return createAppStoreGateway({
    apiUrls: {
      Production: 'https://api.storekit.apple.com',
      Sandbox: 'https://api.storekit-sandbox.apple.com',
    },
    rootFingerprint: APPLE_ROOT_FINGERPRINT,
    issuerId: getSetting('APP_STORE_ISSUER_ID'),
    keyId: getSetting('APP_STORE_KEY_ID'),
    privateKey: createPrivateKey(getSetting('APP_STORE_PRIVATE_KEY')),
    getNowMs: Date.now,
  });
}

/** Authenticates as the service account that runs the functions. */
function connectGooglePlay(): BillingGateway {
  const googleAuth = new GoogleAuth({scopes: 'https://www.googleapis.com/auth/androidpublisher'});
  return createGooglePlayGateway({
    apiUrl: 'https://androidpublisher.googleapis.com',
    async getAccessToken() {
      const accessToken = await googleAuth.getAccessToken();
      if (!accessToken) {
        throw new Error('GoogleAuth returned no access token');
      }
      return accessToken;
    },
    getNowMs: Date.now,
  });
}

/** The production gateway. It reads a store's settings at that store's first purchase. */
export function createStoreBillingGateway(): BillingGateway {
  const gatewayGetters = {
    appStore: memoize(connectAppStore),
    googlePlay: memoize(connectGooglePlay),
  };
  return {
    async verifyPurchase(purchase) {
      return gatewayGetters[purchase.store]().verifyPurchase(purchase);
    },
  };
}
