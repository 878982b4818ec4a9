import type { Session } from '@remote-mac/client';
import type { Size } from '@remote-mac/protocol';
import { useEffect, useEffectEvent, useState } from 'react';
import { PixelRatio } from 'react-native';

import { useServices } from '../../../contexts';
import type { VideoDecoder } from '../../../services';

/** Starts the stream. Frames go from the session straight to the returned decoder. */
export function useVideoDecoder(session: Session, { width, height }: Size): VideoDecoder | null {
  const services = useServices();
  const [decoder, setDecoder] = useState<VideoDecoder | null>(null);

  const attachDecoder = useEffectEvent((sink: VideoDecoder) => {
    session.attachDisplay({ sink, viewportSize: { width, height }, pixelRatio: PixelRatio.get() });
  });

  useEffect(() => {
    const sink = services.createVideoDecoder({ onKeyframeNeeded: () => session.requestKeyframe() });
    attachDecoder(sink);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- a render cannot own a native object
    setDecoder(sink);
    return () => sink.release();
  }, [services, session]);

  useEffect(() => session.setViewportSize({ width, height }), [session, width, height]);

  return decoder;
}
