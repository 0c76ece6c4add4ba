import { useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

const TAP_TOLERANCE = 6;
const NO_OFFSET = { x: 0, y: 0 };

interface Offset {
  x: number;
  y: number;
}

interface DragCallbacks {
  onDragEnd: (offset: Offset) => void;
  /** Receives the touch's position inside the touched view. */
  onTap: (location: Offset) => void;
}

/** Returns the responder props of a draggable view, and the offset of the drag in progress. */
export function useDrag({ onDragEnd, onTap }: DragCallbacks): {
  offset: Offset;
  handlers: GestureResponderHandlers;
} {
  const start = useRef(NO_OFFSET);
  const [offset, setOffset] = useState(NO_OFFSET);

  function measureOffset({ nativeEvent }: GestureResponderEvent): Offset {
    return { x: nativeEvent.pageX - start.current.x, y: nativeEvent.pageY - start.current.y };
  }

  function endGesture(event: GestureResponderEvent): void {
    const finalOffset = measureOffset(event);
    setOffset(NO_OFFSET);
    if (Math.hypot(finalOffset.x, finalOffset.y) > TAP_TOLERANCE) {
      onDragEnd(finalOffset);
    } else {
      onTap({ x: event.nativeEvent.locationX, y: event.nativeEvent.locationY });
    }
  }

  return {
    offset,
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: ({ nativeEvent }) => {
        start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
        // On Android this keeps an enclosing scroll view from taking over the gesture.
        return true;
      },
      onResponderMove: (event) => setOffset(measureOffset(event)),
      onResponderRelease: endGesture,
      onResponderTerminate: () => setOffset(NO_OFFSET),
    },
  };
}
