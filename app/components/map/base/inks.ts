const light = {
  sea: '#BCDDF2',
  land: '#E6EFD9',
  builtUp: '#F8F5EF',
  abroad: '#EDEEEA',
  shore: '#A3C8E0',
  river: '#A5D0EE',
  township: '#B9C3AE',
  county: '#B3B9B0',
  province: '#A3A3B2',
  road: '#FFFFFF',
  roadEdge: '#CDD3C2',
  expressway: '#FCE6B0',
  expresswayEdge: '#E6CB92',
  halo: '#F6F8F1CC',
  name: '#3F4850',
  quietName: '#5C665F',
  waterName: '#2F6189',
  /** See-through, over whatever the phone's own map has kept. */
  landWash: '#8FBF6A38',
};

/** The colours of the drawn map, which nothing else in the app uses. */
export type MapInks = typeof light;

const dark: MapInks = {
  sea: '#102234',
  land: '#29332F',
  builtUp: '#35393C',
  abroad: '#22272B',
  shore: '#35536A',
  river: '#2F5C80',
  township: '#4F5B57',
  county: '#515B5A',
  province: '#666B78',
  road: '#495254',
  roadEdge: '#29332F',
  expressway: '#6B634C',
  expresswayEdge: '#29332F',
  halo: '#1B2226CC',
  name: '#CBD2D8',
  quietName: '#A9B4AE',
  waterName: '#8BB8DA',
  landWash: '#7FAF8A29',
};

export const MAP_INKS: Record<'light' | 'dark', MapInks> = { light, dark };
