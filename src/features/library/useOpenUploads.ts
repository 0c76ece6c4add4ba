import { useRouter, useSegments } from 'expo-router';

/** Returns a function that opens the upload queue, which belongs to the tabs, also from a sheet. */
export function useOpenUploads(): () => void {
  const router = useRouter();
  const [rootSegment] = useSegments();

  return () => {
    if (rootSegment !== '(tabs)') {
      router.back();
    }
    router.push('/uploads');
  };
}
