/** The links by which an account joins. The last two also grant a right. */
export const INVITATION_KINDS = ['join', 'creator', 'organizer'] as const;
export const ACCOUNT_LINK_KINDS = [...INVITATION_KINDS, 'reset'] as const;
export type AccountLinkKind = (typeof ACCOUNT_LINK_KINDS)[number];

export type LinkKind = AccountLinkKind | 'gate' | 'tickets';

export interface SharedLink {
  /** Ends in `#CODE`. */
  url: string;
  /** Can be typed in place of the link. */
  shortCode?: string;
  expiresAt?: string | null;
}

export interface LinkPreview {
  kind: AccountLinkKind;
  /** The camp to which an organizer is invited. */
  campTitle?: string;
  /** The account whose password is reset. */
  email?: string;
}

export type LinkRefusal = 'link_unknown' | 'link_used' | 'link_expired' | 'link_replaced' | 'link_withdrawn';
