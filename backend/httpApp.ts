import express, { type Express } from 'express';
import type { Backend } from './context';
import { answerError } from './middlewares/errors';
import { serveWebApp } from './middlewares/webApp';
import { notFound } from './refusal';
import { routes } from './routes';
import { mountRoutes } from './routes/route';

export function createHttpApp(backend: Backend): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  mountRoutes(app, routes, backend);
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/app', serveWebApp(backend.settings));
  app.use((_request, _response, next) => next(notFound()));
  app.use(answerError);
  return app;
}
