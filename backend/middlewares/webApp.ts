import path from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';
import { WEB_BUILD } from '../config/paths';
import type { Settings } from '../config/settings';

const HASHED_NAME = /[0-9a-f]{32}/;

export function serveWebApp({ signIn, lan }: Settings): Router {
  // The browser trades its sign-in code at the provider's token endpoint, which may be on any HTTPS host.
  const provider =
    signIn.mode === 'real' && signIn.provider ? ['https:', new URL(signIn.provider.issuer).origin] : [];
  const headers = helmet({
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        connectSrc: ["'self'", 'blob:', 'data:', ...provider],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A server on the camp's own Wi-Fi may speak plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
    // With HSTS, a browser would offer no way past the warning about our own certificate.
    strictTransportSecurity: !lan && { includeSubDomains: false },
  });
  const files = expressStaticGzip(WEB_BUILD, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      cacheControl: false,
      setHeaders: (response, file) =>
        response.setHeader(
          'Cache-Control',
          HASHED_NAME.test(path.basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });

  return Router().use(headers, (request, response, next) => {
    // Every screen's address serves the same page, so that reload works. Ticket links have their own.
    if (!path.extname(request.path)) request.url = request.path === '/t/' ? '/t/index.html' : '/index.html';
    files(request, response, next);
  });
}
