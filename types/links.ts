/** The links that lead to an account: they let someone join, grant a right, or set a new password. */
export const ACCOUNT_LINK_KINDS = ['join', 'creator', 'organizer', 'reset'] as const;
export type AccountLinkKind = (typeof ACCOUNT_LINK_KINDS)[number];

export type LinkKind = AccountLinkKind | 'gate' | 'tickets';

export interface SharedLink {
  /** Ends in `#CODE`. */
  url: string;
  /** Can be typed in place of the link. */
  shortCode?: string;
  expiresAt?: string | null;
}

export type LinkRefusal = 'link_unknown' | 'link_used' | 'link_expired' | 'link_replaced' | 'link_withdrawn';
