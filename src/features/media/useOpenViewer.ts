import { useRouter } from 'expo-router';
import type { GestureResponderEvent } from 'react-native';

import type { MediaSource } from './mediaLists';

type OpenViewer = (
  source: MediaSource,
  item?: { id: string },
  pressEvent?: GestureResponderEvent,
) => void;

/** The viewer starts at `item`, or at the first one, and grows out of the pressed point. */
export function useOpenViewer(): OpenViewer {
  const router = useRouter();

  return (source, item, pressEvent) =>
    router.push({
      pathname: '/viewer',
      params: {
        ...source,
        mediaId: item?.id,
        originX: pressEvent?.nativeEvent.pageX,
        originY: pressEvent?.nativeEvent.pageY,
      },
    });
}
