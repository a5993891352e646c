import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import Joi from 'joi';
import type { List, Page } from '@/types/lists';
import {
  type Arrivals,
  type ExportFormat,
  type GroupCounts,
  ROSTER_STATUSES,
  ROSTER_TRAITS,
  type RosterEntry,
  type RosterFilter,
} from '@/types/roster';
import { LIMITS } from '@/utils/limits';
import { copyRoster, type Download, exportRoster } from '../services/roster/exports';
import { getArrivals, getGroupCounts, getRosterPage, getRosterEntry } from '../services/roster/roster';
import type { Call, CampCall } from './call';
import * as field from './fields';
import { inputReader } from './input';
import { languageOf, readCursor } from './listQueries';

const STALLED_DOWNLOAD_MS = 60_000;

const readFilter = inputReader(
  Joi.object<RosterFilter>({
    q: field.optionalText(LIMITS.search),
    status: field.oneOf(ROSTER_STATUSES).empty(''),
    group: field.optionalText(LIMITS.title),
    only: Joi.array().items(field.oneOf(ROSTER_TRAITS)).single().unique().empty(''),
  }),
);

const readWantsCounts = inputReader(Joi.object<{ counts: boolean }>({ counts: Joi.boolean().default(true) }));

export const arrivals = ({ backend, campId }: Call & { campId: string }): Promise<Arrivals> =>
  getArrivals(backend, campId);

export const groupCounts = ({ backend, campId }: CampCall): Promise<List<GroupCounts>> =>
  getGroupCounts(backend, campId);

export async function page({ backend, request: { query }, campId }: CampCall): Promise<Page<RosterEntry>> {
  const people = await getRosterPage(backend, campId, readFilter(query), readCursor(query).cursor);
  return readWantsCounts(query).counts ? { ...people, ...(await getArrivals(backend, campId)) } : people;
}

export const entry = ({ backend, campId, id }: CampCall): Promise<RosterEntry> =>
  getRosterEntry(backend, campId, id);

const sendTo =
  (response: Response) =>
  async ({ name, content }: Download): Promise<void> => {
    if (response.closed) return;
    // A phone that lost its signal must not keep its place among the few exports.
    response.attachment(name).setTimeout(STALLED_DOWNLOAD_MS);
    await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
      // That the caller has gone is no fault of ours.
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    });
  };

export const file =
  (format: ExportFormat) =>
  async (call: CampCall): Promise<void> => {
    const wanted = { format, filter: readFilter(call.request.query), language: await languageOf(call) };
    await exportRoster(call.backend, call.campId, wanted, sendTo(call.response));
  };

export const copy = ({ backend, request, response, campId }: CampCall): Promise<void> =>
  copyRoster(backend, campId, readFilter(request.query), sendTo(response));
