import { create } from 'zustand';
import { type Entrance, writeEntrance } from '@/device/passEntrance';

export const useGatePass = create<Entrance>(() => ({ isOpen: false }));

export function openGatePass(): void {
  void writeEntrance(true);
  useGatePass.setState({ isOpen: true, code: undefined });
}
