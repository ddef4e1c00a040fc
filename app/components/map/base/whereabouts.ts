import { nearestTo } from '@waterspot/core/geo/position';
import { provinceLabel, townLabel, type Language } from '@waterspot/core/places/locality';
import { TOWNS } from '@waterspot/core/places/towns';
import L from 'leaflet';
import { CORNER, SPACE } from '@/constants/tokens';
import type { MapInks } from './inks';

/** The map's bottom edge runs under the sheet's rounded corners. */
export const ABOVE_SHEET = `${CORNER.sheet + SPACE.hair}px`;

/** From here in, a screen often holds no town's name. */
const CAPTION_FROM_ZOOM = 11;

/** A scale bar and, close in, the town nearest the middle of the map. Returns their remover. */
export function addWhereabouts(map: L.Map, language: Language, inks: MapInks): () => void {
  const scale = L.control.scale({ imperial: false, maxWidth: 80 }).addTo(map);
  const box = scale.getContainer()!;
  box.setAttribute('aria-hidden', 'true');
  Object.assign(box.style, {
    marginBottom: ABOVE_SHEET,
    pointerEvents: 'none',
    color: inks.name,
    textShadow: `0 0 3px ${inks.land}`,
  });
  const bar = box.firstElementChild as HTMLElement;
  Object.assign(bar.style, {
    color: 'inherit',
    background: 'none',
    textShadow: 'inherit',
    borderColor: inks.name,
    borderWidth: '1px',
  });
  const caption = document.createElement('div');
  box.prepend(caption);

  function describe() {
    caption.hidden = map.getZoom() < CAPTION_FROM_ZOOM;
    if (caption.hidden) return;
    const { place: town, metres } = nearestTo(map.getCenter(), TOWNS)!;
    const [province, name] = [provinceLabel(town.province, language), townLabel(town, language)];
    const km = Math.max(1, Math.round(metres / 1000));
    caption.textContent = language === 'ko' ? `${province} ${name}에서 약 ${km} km` : `About ${km} km from ${name}`;
  }

  map.on('moveend', describe);
  describe();
  return () => {
    map.off('moveend', describe);
    scale.remove();
  };
}
