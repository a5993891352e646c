import Joi from 'joi';
import {
  DATE_ORDERS,
  IMPORT_FIELDS,
  IMPORT_LIMITS,
  type ImportChoices,
  type ImportReport,
  OLD_ENCODINGS,
  type RosterImport,
} from '@/types/imports';
import type { List } from '@/types/lists';
import {
  getImports,
  importPeople,
  previewImport,
  readList,
  takeImportBack,
} from '../services/imports/imports';
import { byUser } from '../services/moves/actor';
import { wholeList } from '../services/shared/lists';
import type { CampCall } from './call';
import * as field from './fields';
import { withUpload } from './files';
import { inputReader } from './input';

const commaList = (item: string, read: (text: string) => unknown): Joi.Schema =>
  Joi.string()
    .empty('')
    .pattern(new RegExp(`^(${item})(,(${item}))*$`))
    .custom((text: string) => text.split(',').map(read));

const readChoices = inputReader(
  Joi.object<ImportChoices & { preview?: boolean }>({
    preview: Joi.boolean().empty(''),
    dateOrder: field.oneOf(DATE_ORDERS).empty(''),
    encoding: field.oneOf(OLD_ENCODINGS).empty(''),
    columns: commaList([...IMPORT_FIELDS, 'ignored'].join('|'), String),
    childRows: commaList('\\d+', Number),
  }),
);

export const create = (call: CampCall): Promise<ImportReport> =>
  withUpload(call, IMPORT_LIMITS.megabytes, async (file) => {
    const { backend, request, userId, campId } = call;
    const { preview, ...choices } = readChoices({ ...request.body, ...request.query });
    const reading = await readList(backend, campId, file, choices);
    return preview
      ? previewImport(backend, campId, reading)
      : importPeople(backend, byUser(userId), campId, reading);
  });

export const list = async ({ backend, campId }: CampCall): Promise<List<RosterImport>> =>
  wholeList(backend, await getImports(backend, campId));

export const remove = ({ backend, userId, id }: CampCall): Promise<void> =>
  backend.write((work) => takeImportBack(work, byUser(userId), id));
