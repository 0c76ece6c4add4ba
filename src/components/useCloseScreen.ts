import { useRouter } from 'expo-router';

/** Returns a function that goes back, or to the first tab if a link opened the screen. */
export function useCloseScreen(): () => void {
  const router = useRouter();

  return () => {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/');
    }
  };
}
