import type { Target } from '@waterspot/core/content/authored';
import { create } from 'zustand';

export type MenuStep = 'choose' | 'delete' | 'report' | 'reportAuthor' | 'block';

// Signing in reloads every list, so a row's own state would not last until a guest's report can go on.
const useOpenMenu = create<{ open: { target: Target; step: MenuStep } | null }>(() => ({ open: null }));

export function showMenu(target: Target, step: MenuStep): void {
  useOpenMenu.setState({ open: { target, step } });
}

export function closeMenu(): void {
  useOpenMenu.setState({ open: null });
}

/** Null unless this item's menu is the open one. */
export function useMenuStep({ type, id }: Target): MenuStep | null {
  return useOpenMenu(({ open }) => (open?.target.type === type && open.target.id === id ? open.step : null));
}
