import type { Provider } from '@waterspot/core/accounts/member';

export interface BrandColours {
  fill: string;
  ink: string;
  edge: string;
}

const KAKAO = { fill: '#FEE500', ink: '#191600', edge: '#FEE500' };

/** Each provider prescribes the colours of its sign-in button. */
export const BRAND_COLOURS: Record<'light' | 'dark', Record<Provider, BrandColours>> = {
  light: {
    apple: { fill: '#000000', ink: '#FFFFFF', edge: '#000000' },
    google: { fill: '#FFFFFF', ink: '#1F1F1F', edge: '#747775' },
    kakao: KAKAO,
  },
  dark: {
    apple: { fill: '#FFFFFF', ink: '#000000', edge: '#FFFFFF' },
    google: { fill: '#131314', ink: '#E3E3E3', edge: '#8E918F' },
    kakao: KAKAO,
  },
};
