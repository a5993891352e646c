import { pino } from 'pino';

/** Database errors carry the refused row in `detail`, and that can hold names and tokens. */
export const logger = pino({ base: null, redact: { paths: ['err.detail', 'err.body'], remove: true } });
