/** The colours of the drawn map, which nothing else in the app uses. */
export interface MapInks {
  sea: string;
  land: string;
  abroad: string;
  shore: string;
  grid: string;
  name: string;
}

export const MAP_INKS: Record<'light' | 'dark', MapInks> = {
  light: { sea: '#CFE5F2', land: '#F8F7F1', abroad: '#E8EAE6', shore: '#A6C4D6', grid: '#5B66701A', name: '#525C66' },
  dark: { sea: '#101D28', land: '#2A2F33', abroad: '#1F252A', shore: '#415565', grid: '#B4BDC51A', name: '#B4BDC5' },
};
