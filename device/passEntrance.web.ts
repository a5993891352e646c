import { LINK_BASE } from './page';
import type { Entrance } from './passEntrance';

// The address decides, so that one tab can scan while another shows the volunteer's own tickets.
const GATE_PATH = `/${LINK_BASE}/gate`;

function entranceNow(): Entrance {
  const isOpen = `${location.pathname}/`.startsWith(`${GATE_PATH}/`);
  return { isOpen, code: (isOpen && location.hash.slice(1)) || undefined };
}

export const readEntrance = async (): Promise<Entrance> => entranceNow();

export async function writeEntrance(isOpen: boolean): Promise<void> {
  const change = isOpen === entranceNow().isOpen ? 'replaceState' : 'pushState';
  history[change](null, '', isOpen ? GATE_PATH : `/${LINK_BASE}/`);
}

/** Back, Forward, or another link opened in the same tab. */
export function watchEntrance(onChange: (entrance: Entrance) => void): void {
  addEventListener('popstate', () => onChange(entranceNow()));
}
