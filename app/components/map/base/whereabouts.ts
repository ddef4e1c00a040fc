import type { Language } from '@waterspot/core/places/locality';
import L from 'leaflet';
import { SPACE } from '@/constants/tokens';
import { townText } from '@/utils/words/spotWords';
import type { MapInks } from './inks';

/** From here in, a screen often holds no name. */
const CAPTION_FROM_ZOOM = 12;

const SCALE_WIDTH = 64;
const CREDIT_WIDTH = 112;

/** A scale bar and, close in, the township at the middle of the map, if given a language. Returns their remover. */
export function addWhereabouts(map: L.Map, language: Language | null, inks: MapInks): () => void {
  const scale = L.control.scale({ imperial: false, maxWidth: SCALE_WIDTH }).addTo(map);
  const box = scale.getContainer()!;
  box.setAttribute('aria-hidden', 'true');
  Object.assign(box.style, {
    // One low row, under the buttons that float over the map.
    display: 'grid',
    // A short bar's label runs past its end.
    gridTemplateColumns: `${SCALE_WIDTH}px auto`,
    alignItems: 'end',
    gap: `${SPACE.xs}px`,
    marginBottom: `${SPACE.xs}px`,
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
    padding: '1px',
    fontSize: '10px',
  });
  const caption = document.createElement('div');
  Object.assign(caption.style, {
    background: inks.halo,
    fontSize: '11px',
    whiteSpace: 'nowrap',
    overflow: 'hidden',
    textOverflow: 'ellipsis',
  });
  box.append(caption);

  function describe() {
    caption.hidden = map.getZoom() < CAPTION_FROM_ZOOM;
    if (caption.hidden || language === null) return;
    caption.style.maxWidth = `${map.getSize().x - SCALE_WIDTH - CREDIT_WIDTH}px`;
    caption.textContent = townText(map.getCenter(), language);
  }

  map.on('moveend', describe);
  describe();
  return () => {
    map.off('moveend', describe);
    scale.remove();
  };
}
