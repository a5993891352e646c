export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Box = Point & Size;

export interface SeenCode {
  /** Empty for a code that was found but could not be read. */
  text: string;
  /** In the coordinates of the view, past whose edges it may lie. */
  box: Box;
}

/** The aiming frame is a centred square, this share of the view's shorter side. */
const FRAME_SHARE = 0.8;
/** A decoder misses a code now and then, and a phone repeats an unmoved one only every 500 ms. */
export const REMEMBERED_MS = 700;
/** A code that is far away or beside the frame may be the first of a whole sheet of badges. */
export const STEADY_MS = 300;

export const frameSide = ({ width, height }: Size): number => FRAME_SHARE * Math.min(width, height);

export function boxAround(points: Point[]): Box {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

const overlap = (a: Box, b: Box): boolean =>
  a.x <= b.x + b.width && b.x <= a.x + a.width && a.y <= b.y + b.height && b.y <= a.y + a.height;

const isWhollyIn = (view: Size, { x, y, width, height }: Box): boolean =>
  x >= 0 && y >= 0 && x + width <= view.width && y + height <= view.height;

const isInFrame = (view: Size, { x, y, width, height }: Box): boolean =>
  Math.max(Math.abs(2 * x + width - view.width), Math.abs(2 * y + height - view.height)) <= frameSide(view);

type Tracked = SeenCode & { firstAt: number; lastAt: number };

/** Two codes cannot be in one place, so what is read there now replaces a memory or a failed reading. */
const withOthers = (known: Tracked[], others: Tracked[]): Tracked[] => [
  ...known,
  ...others.filter(
    (other) => !known.some(({ text, box }) => (text && text === other.text) || overlap(box, other.box)),
  ),
];

function track(before: Tracked[], seen: SeenCode[], now: number): Tracked[] {
  const recent = before.filter(({ lastAt }) => now - lastAt < REMEMBERED_MS);
  const stamped = seen.map((code) => ({
    ...code,
    firstAt: before.find(({ text }) => text === code.text)?.firstAt ?? now,
    lastAt: now,
  }));
  const read = new Map(stamped.filter(({ text }) => text).map((code) => [code.text, code]));
  return withOthers(withOthers([...read.values()], recent), stamped);
}

export type Choice = { type: 'read'; text: string } | { type: 'several' | 'nothing' };

/** Says, for each batch of codes that a camera reports, which one the volunteer means. */
export function createAim(): (seen: SeenCode[], view: Size, now: number) => Choice {
  let tracked: Tracked[] = [];
  return (seen, view, now) => {
    tracked = track(tracked, seen, now);
    const inSight = tracked.filter(({ box }) => overlap(box, { ...view, x: 0, y: 0 }));
    const [framed, rival] = inSight.filter(({ box }) => isInFrame(view, box));
    if (rival || inSight.length > (framed ? 2 : 1)) return { type: 'several' };

    const meant = framed ?? inSight.find(({ box }) => isWhollyIn(view, box));
    if (!meant?.text || meant.lastAt < now) return { type: 'nothing' };
    const isClear = framed && framed.box.width >= frameSide(view) / 3;
    return isClear || now - meant.firstAt >= STEADY_MS
      ? { type: 'read', text: meant.text }
      : { type: 'nothing' };
  };
}
