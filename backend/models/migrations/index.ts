import { accounts } from './001-accounts';
import { campsAndGate } from './002-camps-and-gate';
import { travel } from './003-travel';
import { programme } from './004-programme';
import { community } from './005-community';
import { households } from './006-households';
import { signIn } from './007-sign-in';
import { moves } from './008-moves';
import { rideNotices } from './009-ride-notices';
import { tickets } from './010-tickets';
import { roster } from './011-roster';
import { attempts } from './012-attempts';
import { imports } from './013-imports';
import type { Migration } from './columns';

/** A database's version is the count of these that it has run. Add to the end; never edit a released one. */
export const migrations: Migration[] = [
  accounts,
  campsAndGate,
  travel,
  programme,
  community,
  households,
  signIn,
  moves,
  rideNotices,
  tickets,
  roster,
  attempts,
  imports,
];
