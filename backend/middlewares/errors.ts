import type { ErrorRequestHandler } from 'express';
import { logger } from '../config/logger';
import { isStorageFault } from '../config/storageFaults';
import { isRefusedWrite } from '../models/readOnly';
import { notFound, Refusal } from '../refusal';

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isRefusedWrite(error)) return new Refusal(503, { reason: 'handed_over' });
  // Express and its body parser mark the caller's mistakes with a status.
  const status = (error as { status?: number } | undefined)?.status ?? 500;
  if (status === 404) return notFound();
  if (status === 413) return new Refusal(413, { reason: 'too_large' });
  if (status === 416) return new Refusal(416, { reason: 'bad_request' });
  if (status < 500) return new Refusal(400, { reason: 'bad_request', field: 'body' });
  logger.error({ err: error }, 'A request failed');
  return isStorageFault(error)
    ? new Refusal(503, { reason: 'storage_unavailable' })
    : new Refusal(500, { reason: 'server_error' });
}

export const answerError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, body } = asRefusal(error);
  // Cutting the connection keeps half a download from passing for a whole one.
  if (response.headersSent) response.destroy();
  else response.status(status).type('json').json(body);
};
