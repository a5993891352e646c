// A full or failing disk, a lost connection, and PostgreSQL's classes for connection, resources and shutdown.
const FAULT_CODES =
  /^(SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)|E(NOSPC|DQUOT|FBIG|IO|ROFS|CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN)$|08|53|57P|58)/;

// The PostgreSQL driver gives these no code.
const FAULT_MESSAGES =
  /Connection terminated|not queryable|Query read timeout|has been discarded|timeout exceeded when trying to connect/;

/** The database or the disk is out of service, and the request itself was fine. */
export const isStorageFault = (error: unknown): boolean =>
  error instanceof Error &&
  (FAULT_CODES.test(String((error as NodeJS.ErrnoException).code)) || FAULT_MESSAGES.test(error.message));
