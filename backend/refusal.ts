import type { RefusalBody, RefusalReason } from '@/types/refusals';

/** A request that is turned down on purpose. The error middleware sends its body as the answer. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(body.reason);
  }
}

export const badInput = (reason: RefusalReason, field: string, limit?: number): Refusal =>
  new Refusal(400, { reason, field, limit });
export const forbidden = (): Refusal => new Refusal(403, { reason: 'forbidden' });
export const notFound = (): Refusal => new Refusal(404, { reason: 'not_found' });
export const brokenRule = (reason: RefusalReason, field?: string, limit?: number): Refusal =>
  new Refusal(409, { reason, field, limit });

export function found<Row>(row: Row | undefined | null): Row {
  if (row === undefined || row === null) throw notFound();
  return row;
}
