import { isSameSize, type Size } from '@remote-mac/protocol';

import { ChangeDetector } from './change-detector';
import { ColorConverter } from './color-converter';
import { DetailMeter } from './detail-meter';
import type { Picture } from './picture-source';
import { chooseUpdateQuantizer, predictRefinementBytes, SHARP_QUANTIZER } from './rate-model';
import { listBands } from './video-frames';
import { X264Encoder } from './x264-encoder';

/** One H.264 sequence: pictures of one size and format, coded coarsely and then refined by band. */
export class PictureEncoder {
  private readonly inputSize: Size;
  private readonly inputFormat: Picture['format'];
  private readonly converter: ColorConverter;
  private readonly changeDetector: ChangeDetector;
  private readonly detailMeter: DetailMeter;
  private readonly encoder: X264Encoder;
  private readonly allBands: readonly number[];
  private readonly coarseBands = new Set<number>();
  private hasPicture = false;

  constructor(
    picture: Picture,
    private readonly outputSize: Size,
  ) {
    this.inputSize = { ...picture.pixelSize };
    this.inputFormat = picture.format;
    this.converter = new ColorConverter(picture, outputSize);
    this.changeDetector = new ChangeDetector(this.converter.outputPlanes, outputSize);
    this.detailMeter = new DetailMeter(this.converter.outputPlanes.luma, outputSize);
    this.encoder = new X264Encoder(outputSize);
    this.allBands = listBands({ top: 0, bottom: outputSize.height });
  }

  get isRefinable(): boolean {
    return this.coarseBands.size > 0;
  }

  canEncode(picture: Picture, outputSize: Size): boolean {
    return (
      picture.format === this.inputFormat &&
      isSameSize(picture.pixelSize, this.inputSize) &&
      isSameSize(outputSize, this.outputSize)
    );
  }

  /** Copies `picture` in, and returns the bands that differ from the previous picture. */
  loadPicture(picture: Picture): number[] {
    const { height } = picture.pixelSize;
    const { top, bottom } = this.hasPicture ? picture.changedRows : { top: 0, bottom: height };
    this.hasPicture = true;
    const rows = { top: Math.max(top, 0), bottom: Math.min(bottom, height) };
    return this.changeDetector.takeChangedBands(this.converter.convertRows(picture, rows));
  }

  encodeUpdate(changedBands: readonly number[], targetBytes: number): Promise<Uint8Array> {
    const detail = this.detailMeter.measureNewDetail(changedBands);
    return this.encodeCoarsely(changedBands, chooseUpdateQuantizer(detail, targetBytes), false);
  }

  encodeKeyframe(targetBytes: number): Promise<Uint8Array> {
    // Records the picture that the next update is compared with.
    this.detailMeter.measureNewDetail(this.allBands);
    const detail = this.allBands.reduce((sum, band) => sum + this.detailMeter.measureBand(band), 0);
    return this.encodeCoarsely(this.allBands, chooseUpdateQuantizer(detail, targetBytes), true);
  }

  /** Makes as many coarse bands sharp as `targetBytes` allows, top first, and at least one. */
  encodeRefinement(targetBytes: number): Promise<Uint8Array> {
    const bands: number[] = [];
    let predictedBytes = 0;
    for (const bandIndex of this.allBands) {
      if (!this.coarseBands.has(bandIndex)) continue;
      predictedBytes += predictRefinementBytes(this.detailMeter.measureBand(bandIndex));
      if (predictedBytes > targetBytes && bands.length > 0) break;
      bands.push(bandIndex);
      this.coarseBands.delete(bandIndex);
    }
    const coding = { bands, quantizer: SHARP_QUANTIZER, isKeyframe: false };
    return this.encoder.encodePicture(this.converter.outputFrame, coding);
  }

  close(): void {
    this.encoder.close();
    this.converter.close();
  }

  private encodeCoarsely(bands: readonly number[], quantizer: number, isKeyframe: boolean) {
    for (const bandIndex of bands) this.coarseBands.add(bandIndex);
    return this.encoder.encodePicture(this.converter.outputFrame, { bands, quantizer, isKeyframe });
  }
}
