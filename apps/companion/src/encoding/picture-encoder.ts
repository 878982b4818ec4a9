import { isSameSize, type Rect, type Size } from '@remote-mac/protocol';

import { uniteRects } from '../desktop/rects';
import { adjustLuma } from './adjust-luma';
import { ChangeDetector } from './change-detector';
import { ColorConverter } from './color-converter';
import { DetailMeter } from './detail-meter';
import type { Picture } from './picture-source';
import { chooseUpdateQuantizer, predictRefinementBytes, SHARP_QUANTIZER } from './rate-model';
import { getBandRows, getPlaneRows, listBands, MACROBLOCK_SIDE } from './video-frames';
import { X264Encoder } from './x264-encoder';

/** A caret or a typed character: about 1 KB when sharp, and a coarse frame would make it flicker. */
const MAX_SHARP_UPDATE_PIXELS = 12 * MACROBLOCK_SIDE ** 2;

/** One H.264 sequence: pictures of one size and format, coded coarsely and then refined by band. */
export class PictureEncoder {
  private readonly inputSize: Size;
  private readonly inputFormat: Picture['format'];
  private readonly converter: ColorConverter;
  private readonly changeDetector: ChangeDetector;
  private readonly detailMeter: DetailMeter;
  private readonly encoder: X264Encoder;
  /** What is not yet sharp: at most one region per band, by its top row. */
  private readonly coarseRegions = new Map<number, Rect>();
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
  }

  get isRefinable(): boolean {
    return this.coarseRegions.size > 0;
  }

  canEncode(picture: Picture, outputSize: Size): boolean {
    return (
      picture.format === this.inputFormat &&
      isSameSize(picture.pixelSize, this.inputSize) &&
      isSameSize(outputSize, this.outputSize)
    );
  }

  /** Copies `picture` in, and returns the regions that differ from the previous picture. */
  loadPicture(picture: Picture): Rect[] {
    const { height } = picture.pixelSize;
    const { top, bottom } = this.hasPicture ? picture.changedRows : { top: 0, bottom: height };
    this.hasPicture = true;
    const rows = { top: Math.max(top, 0), bottom: Math.min(bottom, height) };
    return this.changeDetector.takeChangedRegions(this.converter.convertRows(picture, rows));
  }

  /** The sequence's first frame. */
  encodeKeyframe(targetBytes: number): Promise<Uint8Array> {
    const bounds = { x: 0, y: 0, ...this.outputSize };
    const quantizer = chooseUpdateQuantizer(this.detailMeter.measureAllDetail(bounds), targetBytes);
    return this.encodeCoarsely(splitIntoBands(bounds), quantizer);
  }

  encodeUpdate(changedRegions: readonly Rect[], targetBytes: number): Promise<Uint8Array> {
    const area = changedRegions.reduce((sum, { width, height }) => sum + width * height, 0);
    if (area <= MAX_SHARP_UPDATE_PIXELS) return this.encodeSharply(changedRegions);
    const detail = this.detailMeter.measureNewDetail(changedRegions);
    return this.encodeCoarsely(
      fillGaps(changedRegions),
      chooseUpdateQuantizer(detail, targetBytes),
    );
  }

  /** Makes as many coarse regions sharp as `targetBytes` allows, and at least one. */
  encodeRefinement(targetBytes: number): Promise<Uint8Array> {
    const regions: Rect[] = [];
    let predictedBytes = 0;
    for (const region of [...this.coarseRegions.values()].sort(
      (first, second) => first.y - second.y,
    )) {
      predictedBytes += predictRefinementBytes(this.detailMeter.measureAllDetail(region));
      if (predictedBytes > targetBytes && regions.length > 0) break;
      regions.push(region);
      this.coarseRegions.delete(region.y);
    }
    return this.encodeSharply(regions);
  }

  close(): void {
    this.encoder.close();
    this.converter.close();
  }

  /** Restores the luma afterwards, since adjusting a region twice would overshoot. */
  private async encodeSharply(regions: readonly Rect[]): Promise<Uint8Array> {
    const { outputFrame, outputPlanes } = this.converter;
    const backups = regions.map(({ y, height }) => {
      const rows = getPlaneRows(outputPlanes.luma, { top: y, bottom: y + height });
      return { rows, sourceRows: Buffer.from(rows) };
    });
    for (const region of regions) adjustLuma(outputPlanes, region);
    const data = await this.encoder.encodePicture(outputFrame, regions, SHARP_QUANTIZER);
    for (const { rows, sourceRows } of backups) rows.set(sourceRows);
    return data;
  }

  private encodeCoarsely(regions: readonly Rect[], quantizer: number): Promise<Uint8Array> {
    const pendingData = this.encoder.encodePicture(this.converter.outputFrame, regions, quantizer);
    // The encoder works on its own threads meanwhile, so this adds no latency.
    this.detailMeter.recordPicture(regions);
    for (const region of regions) {
      const previous = this.coarseRegions.get(region.y) ?? region;
      this.coarseRegions.set(region.y, uniteRects(previous, region));
    }
    return pendingData;
  }
}

/**
 * Extends regions that fill most rows of their bounding box to all of it. libx264 predicts a motion
 * vector from the neighboring macroblocks, so each uncoded gap makes it search for a scroll again.
 */
function fillGaps(regions: readonly Rect[]): readonly Rect[] {
  const bands = splitIntoBands(regions.reduce(uniteRects));
  return 2 * regions.length > bands.length ? bands : regions;
}

function splitIntoBands(rect: Rect): Rect[] {
  const rectBottom = rect.y + rect.height;
  return listBands({ top: rect.y, bottom: rectBottom }).map((bandIndex) => {
    const { top, bottom } = getBandRows(bandIndex, rectBottom);
    return { ...rect, y: top, height: bottom - top };
  });
}
