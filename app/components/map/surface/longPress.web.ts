import type L from 'leaflet';

const HOLD_MS = 500;
/** A finger that rests still wanders this far. */
const WANDER = 8;

/** A finger or a button held still, or a right click. Safari on a phone sends no event of its own for the first. */
export function watchLongPress(map: L.Map, onLongPress: (at: L.LatLng) => void): () => void {
  const container = map.getContainer();
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let down: MouseEvent | null = null;
  let fired = false;

  const cancel = (): void => clearTimeout(timer);
  const fire = (event: MouseEvent): void => {
    cancel();
    if (fired || (event.target as Element).closest('.leaflet-marker-icon')) return;
    fired = true;
    onLongPress(map.mouseEventToLatLng(event));
  };
  const on = <Name extends keyof HTMLElementEventMap>(name: Name, hear: (event: HTMLElementEventMap[Name]) => void) =>
    container.addEventListener(name, hear, options);

  on('pointerdown', (event) => {
    cancel();
    [down, fired] = [event, false];
    if (event.isPrimary && event.button === 0) timer = setTimeout(() => fire(event), HOLD_MS);
  });
  on('pointermove', ({ clientX, clientY }) => {
    if (down && Math.hypot(clientX - down.clientX, clientY - down.clientY) > WANDER) cancel();
  });
  for (const end of ['pointerup', 'pointercancel', 'pointerleave'] as const) on(end, cancel);
  on('contextmenu', (event) => {
    event.preventDefault();
    fire(event);
  });
  // Letting go after a long press is no tap.
  on('click', (event) => fired && event.stopPropagation());

  return () => {
    cancel();
    listening.abort();
  };
}
