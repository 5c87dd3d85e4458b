import type {AccountantRequest} from './accountantRequest';

export const SHARE_LIFETIME_DAYS = 14;

type LinkState = 'unopened' | 'opened' | 'expired' | 'revoked';

export interface ShareLink {
  shareId: string;
  state: LinkState;
  isActive: boolean;
  recipientEmail: string;
  sentAt: string;
  openedAt: string | null;
  /** The instant of revocation, or else of expiry. */
  endsAt: string;
}

function getLinkState(request: AccountantRequest, isExpired: boolean): LinkState {
  if (request.shareRevokedAt !== null) {
    return 'revoked';
  }
  if (isExpired) {
    return 'expired';
  }
  return request.shareOpenedAt === null ? 'unopened' : 'opened';
}

/** Describes the latest share, for the app and for the function that serves it. Null if unsent. */
export function getShareLink(request: AccountantRequest, nowMs: number): ShareLink | null {
  const {shareId, shareRecipientEmail, shareSentAt, shareExpiresAt} = request;
  if (!shareId || !shareRecipientEmail || !shareSentAt || !shareExpiresAt) {
    return null;
  }
  const state = getLinkState(request, nowMs >= Date.parse(shareExpiresAt));
  return {
    shareId,
    state,
    isActive: state === 'unopened' || state === 'opened',
    recipientEmail: shareRecipientEmail,
    sentAt: shareSentAt,
    openedAt: request.shareOpenedAt,
    endsAt: request.shareRevokedAt ?? shareExpiresAt,
  };
}
