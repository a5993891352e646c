import type { Call } from '../controllers/call';

export const bearerToken = ({ request }: Call): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
