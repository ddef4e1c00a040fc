import { readAddress } from '../places/address';
import { localityOf } from '../places/locality';
import { cityOf, townAt } from '../places/towns';
import type { Spot } from '../spots/spot';
import { inPath, inQuery, type Device, type OutsideLink } from './directions';

type Place = Pick<Spot, 'name' | 'address' | 'lat' | 'lng'>;

/** `가평 명지계곡`. The town parts namesakes, and a remark in brackets would only narrow the search to nothing. */
function searchWords(place: Place): string {
  const city = readAddress(place.address ?? '')?.city ?? cityOf(townAt(place));
  // Every big city has a 서구, so a district comes with its city.
  const town = city.endsWith('구') ? localityOf(place, 'ko').label : city.replace(/(특별자치시|[시군])$/, '');
  const name = place.name.replace(/\s*\([^()]*\)/g, '').trim() || place.name;
  return name.startsWith(`${town} `) ? name : `${town} ${name}`;
}

export function naverSearch(place: Place, device: Device, appId: string): OutsideLink {
  const words = searchWords(place);
  return {
    deepLink: device === 'web' ? null : `nmap://search?query=${inQuery(words)}&appname=${inQuery(appId)}`,
    webUrl: `https://map.naver.com/p/search/${inPath(words)}`,
  };
}
