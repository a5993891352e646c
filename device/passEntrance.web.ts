import { LINK_BASE } from './page';
import type { Entrance } from './passEntrance';

// The address decides, so that one tab can scan while another shows the volunteer's own tickets.
const GATE_PATH = `/${LINK_BASE}/gate`;

const isAtGate = (): boolean => location.pathname.replace(/\/$/, '') === GATE_PATH;

export const readEntrance = async (): Promise<Entrance> => ({
  isOpen: isAtGate(),
  code: (isAtGate() && location.hash.slice(1)) || undefined,
});

export async function writeEntrance(isOpen: boolean): Promise<void> {
  const change = isOpen === isAtGate() ? 'replaceState' : 'pushState';
  history[change](null, '', isOpen ? GATE_PATH : `/${LINK_BASE}/`);
}

/** Back, Forward, or another link opened in the same tab. */
export function watchEntrance(onChange: () => void): void {
  addEventListener('popstate', onChange);
}
