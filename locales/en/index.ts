import { joinSubjects } from '../joinSubjects';
import account from './account.json';
import camps from './camps.json';
import common from './common.json';
import community from './community.json';
import files from './files.json';
import gate from './gate.json';
import imports from './imports.json';
import operations from './operations.json';
import programme from './programme.json';
import registrations from './registrations.json';
import roster from './roster.json';
import scanner from './scanner.json';
import songs from './songs.json';
import tickets from './tickets.json';
import travel from './travel.json';

export const en = joinSubjects(
  account,
  camps,
  common,
  community,
  files,
  gate,
  imports,
  operations,
  programme,
  registrations,
  roster,
  scanner,
  songs,
  tickets,
  travel,
);
