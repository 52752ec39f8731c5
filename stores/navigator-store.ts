import { create } from 'zustand';

/** The navigator mounts only once there is a catalog. Until then, the router drops a link. */
const useNavigatorStore = create(() => ({ isMounted: false }));

/** Returns a function that registers the navigator as unmounted. */
export function registerNavigator(): () => void {
  useNavigatorStore.setState({ isMounted: true });
  return () => useNavigatorStore.setState({ isMounted: false });
}

export async function waitForNavigator(): Promise<void> {
  if (useNavigatorStore.getState().isMounted) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = useNavigatorStore.subscribe(({ isMounted }) => {
      if (!isMounted) return;
      unsubscribe();
      resolve();
    });
  });
}
