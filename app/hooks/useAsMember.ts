export function useAsMember(): (action: () => void) => void {
  return (action) => action();
}
