import type { Handout } from '@/types/tickets';

export interface HandoutRow extends Omit<Handout, 'byName' | 'householdName'> {
  campId: string;
  byUserId: string | null;
  householdId: string | null;
}

export interface PrintedBadgeRow {
  registrationId: string;
  /** A hash of what the badge shows. */
  look: string;
}

export interface TicketTables {
  retiredTokens: { ticketId: string; tokenHash: string };
  handouts: HandoutRow;
  printedBadges: PrintedBadgeRow;
}
