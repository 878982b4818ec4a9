import type { Size } from '@remote-mac/protocol';

import { getBandRows, getPlaneRows, PLANE_NAMES, type Plane, type YuvPlanes } from './video-frames';

/** Finds the bands whose pixels differ, since apps report larger areas than they change. */
export class ChangeDetector {
  private readonly previousPlanes: YuvPlanes;

  /** `planes` is the picture that the caller updates in place. */
  constructor(
    private readonly planes: YuvPlanes,
    private readonly size: Size,
  ) {
    this.previousPlanes = {
      luma: allocatePlaneLike(planes.luma),
      blueChroma: allocatePlaneLike(planes.blueChroma),
      redChroma: allocatePlaneLike(planes.redChroma),
    };
  }

  /** Returns those of `bands` that changed since they were last passed. */
  takeChangedBands(bands: readonly number[]): number[] {
    return bands.filter((bandIndex) => this.updateBand(bandIndex));
  }

  private updateBand(bandIndex: number): boolean {
    const rows = getBandRows(bandIndex, this.size.height);
    let hasChanged = false;
    for (const name of PLANE_NAMES) {
      const current = getPlaneRows(this.planes[name], rows);
      const previous = getPlaneRows(this.previousPlanes[name], rows);
      if (current.equals(previous)) continue;
      previous.set(current);
      hasChanged = true;
    }
    return hasChanged;
  }
}

function allocatePlaneLike(plane: Plane): Plane {
  return { ...plane, bytes: Buffer.alloc(plane.bytes.length) };
}
