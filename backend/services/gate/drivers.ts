import type { Work } from '../../context';
import { findDriverRegistrationId } from '../../models/boarding';
import { registrations } from '../../models/registrations';
import type { RegistrationRow } from '../../models/tables/registrations';
import type { RideRow } from '../../models/tables/travel';
import type { Actor } from '../moves/actor';
import { moveRegistration } from '../moves/registrations';
import { listSteps, takeBackStep } from './steps';

type DrivenRide = Pick<RideRow, 'campId' | 'driverId' | 'direction'>;

async function lockHomeDriver(
  { db }: Work,
  { campId, driverId, direction }: DrivenRide,
): Promise<RegistrationRow | undefined> {
  const id = direction === 'fromCamp' && driverId && (await findDriverRegistrationId(db, campId, driverId));
  return id ? registrations.lock(db, id) : undefined;
}

/** A driver has no boarding ticket, so they leave when their car does. Whoever needs an adult's release does not. */
export async function driveHome(work: Work, ride: DrivenRide, actor: Actor): Promise<void> {
  const driver = await lockHomeDriver(work, ride);
  if (driver?.presence === 'onSite' && !driver.isChild && !driver.organizerOnly)
    await moveRegistration(work, driver, 'checkedIn', {
      actor,
      why: 'drove_home',
      changes: { presence: 'gone' },
    });
}

export async function undoDriveHome(work: Work, ride: DrivenRide, actor: Actor): Promise<void> {
  const driver = await lockHomeDriver(work, ride);
  if (!driver) return;
  const steps = await listSteps(work.db, driver.id);
  if (steps.at(-1)?.why === 'drove_home') await takeBackStep(work, driver, steps, actor);
}
