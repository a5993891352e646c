import * as field from './fields';

/** A link's code or short code. There is room for the whole address, which people paste too. */
export const linkCode = field.text(500);
