import type { VideoFrame as EncodedFrame } from '@remote-mac/protocol';
import { StyleSheet, View } from 'react-native';

import type {
  VideoDecoder as PhoneVideoDecoder,
  VideoDecoderListener,
} from '../../../apps/phone/src/services';
import { PHONE_DECODER_LIMITS } from '../../fakes/client/recording-sink';

/** High profile, level 5.2. Without a `description`, the stream is Annex B. */
const DECODER_CONFIG: VideoDecoderConfig = { codec: 'avc1.640034', optimizeForLatency: true };

export class WebCodecsDecoder implements PhoneVideoDecoder {
  readonly limits = PHONE_DECODER_LIMITS;
  private readonly canvas = document.createElement('canvas');
  private decoder: VideoDecoder | null = null;
  private frameIndex = 0;

  readonly View: PhoneVideoDecoder['View'] = ({ style }) => (
    <View style={[styles.view, style]}>
      <div ref={this.attachCanvas} style={{ position: 'absolute', inset: 0 }} />
    </View>
  );

  constructor(
    private readonly listener: VideoDecoderListener,
    private readonly onFrameDrawn: () => void,
  ) {
    this.canvas.dataset.testid = 'video-canvas';
    this.canvas.style.cssText = 'display: block; width: 100%; height: 100%';
  }

  enqueueFrame({ isKeyframe, data }: EncodedFrame): void {
    if (isKeyframe) this.decoder ??= this.createDecoder();
    if (!this.decoder) {
      this.listener.onKeyframeNeeded();
      return;
    }
    const type = isKeyframe ? 'key' : 'delta';
    this.decoder.decode(new EncodedVideoChunk({ type, timestamp: this.frameIndex++, data }));
  }

  release(): void {
    this.decoder?.close();
    this.decoder = null;
  }

  private readonly attachCanvas = (container: HTMLDivElement | null): void => {
    container?.append(this.canvas);
  };

  private createDecoder(): VideoDecoder {
    const decoder = new VideoDecoder({
      output: (frame) => this.drawFrame(frame),
      // An error closes the decoder.
      error: () => {
        this.decoder = null;
        this.listener.onKeyframeNeeded();
      },
    });
    decoder.configure(DECODER_CONFIG);
    return decoder;
  }

  private drawFrame(frame: VideoFrame): void {
    // Assigning a dimension clears the canvas, even when the value is the same.
    if (this.canvas.width !== frame.displayWidth) this.canvas.width = frame.displayWidth;
    if (this.canvas.height !== frame.displayHeight) this.canvas.height = frame.displayHeight;
    this.canvas.getContext('2d')?.drawImage(frame, 0, 0);
    frame.close();
    this.onFrameDrawn();
  }
}

const styles = StyleSheet.create({ view: { pointerEvents: 'none' } });
