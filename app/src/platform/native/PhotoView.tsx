import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { Image, StyleSheet, View } from "react-native";
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  type Size,
} from "react-native-zoom-toolkit";

import type { PhotoViewProps } from "../fileViews";

/** Also the scale of a double tap. */
const MAX_SCALE = 3;

export function PhotoView({ uri, onError }: PhotoViewProps): ReactElement {
  const zoom = useRef<ResumableZoomRefType>(null);
  const [containerSize, setContainerSize] = useState<Size<number>>();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [isZoomed, setIsZoomed] = useState(false);

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => reportError(),
    );
  }, [uri]);

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      {containerSize && aspectRatio ? (
        <ResumableZoom
          ref={zoom}
          extendGestures
          maxScale={MAX_SCALE}
          // At its natural scale the photo leaves swipes to an enclosing pager.
          panEnabled={isZoomed}
          onGestureEnd={() =>
            setIsZoomed((zoom.current?.getState().scale ?? 1) > 1)
          }
        >
          <Image
            source={{ uri }}
            style={fitContainer(aspectRatio, containerSize)}
            // Android would otherwise decode at the view's size, which blurs when zoomed.
            resizeMethod="none"
            onError={onError}
          />
        </ResumableZoom>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
});
