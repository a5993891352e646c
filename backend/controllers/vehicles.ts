import Joi from 'joi';
import type { List } from '@/types/lists';
import type { Vehicle, VehicleInput } from '@/types/travel';
import { LIMITS } from '@/utils/limits';
import { wholeList } from '../services/shared/lists';
import { addVehicle, changeVehicle, getVehicles, removeVehicle } from '../services/travel/vehicles';
import type { UserCall } from './call';
import * as field from './fields';
import { inputReader, patchReader } from './input';

const schema = Joi.object<VehicleInput>({
  model: field.text(LIMITS.name).required(),
  plate: field.text(LIMITS.plate).required(),
  seats: field.wholeNumber(1, LIMITS.vehicleSeats).required(),
});
const readVehicle = inputReader(schema);
const readChanges = patchReader(schema);

export const list = async ({ backend, userId }: UserCall): Promise<List<Vehicle>> =>
  wholeList(backend, await getVehicles(backend, userId));

export function create({ backend, request, userId }: UserCall): Promise<Vehicle> {
  const input = readVehicle(request.body);
  return backend.write((work) => addVehicle(work, userId, input));
}

export function update({ backend, request, userId, id }: UserCall): Promise<Vehicle> {
  const changes = readChanges(request.body);
  return backend.write((work) => changeVehicle(work, userId, id, changes));
}

export const remove = ({ backend, userId, id }: UserCall): Promise<void> =>
  backend.write((work) => removeVehicle(work, userId, id));
