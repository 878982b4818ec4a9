import type { Point, Size } from '@remote-mac/protocol';
import koffi from 'koffi';

import type { RowRange } from '../../../encoding/picture-source';
import { BYTES_PER_PIXEL } from '../../../encoding/video-frames';
import { DesktopError } from '../../desktop-error';
import type { XConnection } from '../connection/x-connection';

const IPC_PRIVATE = 0;
const IPC_RMID = 0;
const OWNER_READ_WRITE = 0o600;
const ALL_PLANES = 0xffffffff;

const libc = koffi.load('libc.so.6');
const shmget = libc.func('int shmget(int key, size_t size, int flags)');
const shmat = libc.func('void *shmat(int id, const void *address, int flags)');
const shmdt = libc.func('int shmdt(const void *address)');
const shmctl = libc.func('int shmctl(int id, int command, void *buffer)');

/** A BGRA image in a System V shared-memory segment that the X server writes into. */
export class SharedImage {
  /** Accessing it after `release` crashes the process. */
  readonly pixels: Uint8Array;
  readonly stride: number;
  private readonly address: unknown;
  readonly segment: number;

  constructor(
    private readonly connection: XConnection,
    readonly size: Size,
  ) {
    this.stride = size.width * BYTES_PER_PIXEL;
    const byteCount = this.stride * size.height;
    const shmid: number = shmget(IPC_PRIVATE, byteCount, OWNER_READ_WRITE);
    if (shmid < 0) {
      throw new DesktopError(
        'CAPTURE_FAILED',
        `shmget of ${byteCount} bytes: errno ${koffi.errno()}`,
      );
    }
    this.address = shmat(shmid, null, 0);
    // The kernel now frees the segment at its last detach, even after a SIGKILL. Linux still lets
    // the X server attach to it.
    shmctl(shmid, IPC_RMID, null);
    if (BigInt.asIntN(64, koffi.address(this.address)) === -1n) {
      throw new DesktopError('CAPTURE_FAILED', `shmat of ${byteCount} bytes failed`);
    }
    this.pixels = new Uint8Array(koffi.view(this.address, byteCount));
    this.segment = connection.client.AllocID();
    connection.extensions.shm.Attach(this.segment, shmid, false);
  }

  /** Copies `rows` of the image from `drawable`, in which the image starts at `origin`. */
  async readRows(drawable: number, origin: Point, { top, bottom }: RowRange): Promise<void> {
    const { shm } = this.connection.extensions;
    await this.connection.sendRequest<unknown>((done) =>
      shm.GetImage(
        drawable,
        origin.x,
        origin.y + top,
        this.size.width,
        bottom - top,
        ALL_PLANES,
        shm.ImageFormat.ZPixmap,
        this.segment,
        top * this.stride,
        done,
      ),
    );
  }

  release(): void {
    this.connection.extensions.shm.Detach(this.segment);
    shmdt(this.address);
  }
}
