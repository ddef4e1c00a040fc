import type { Spot } from '@waterspot/core/spots/spot';

export async function shareSpot(_spot: Spot, _publicUrl: string | null | undefined): Promise<void> {}
