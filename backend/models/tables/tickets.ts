export interface TicketTables {
  retiredTokens: { ticketId: string; tokenHash: string };
}
