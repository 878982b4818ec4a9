// H.264 fixtures for the Swift and Kotlin parsers.
import { RecordingSink } from '../../../dev/fakes/client/recording-sink';
import { startTestCompanion } from '../../../dev/fakes/companion/start-test-companion';
import { waitUntil } from '../../../dev/fakes/wait-until';
import {
  connectNodeClient,
  pairNodeClient,
  streamWindow,
} from '../../../dev/node-client/node-client';

const SPS = '6764001facd9';
const PPS = '68ebe3cb';

/** `accessUnit` is Annex B in hexadecimal. The other fields are NAL units without start codes. */
export const ACCESS_UNIT_CASES = [
  {
    name: 'a keyframe with four-byte start codes',
    accessUnit: `00000001${SPS}00000001${PPS}00000001658884`,
    sps: SPS,
    pps: PPS,
    slices: ['658884'],
  },
  {
    name: 'three-byte start codes, a delimiter, SEI and two slices',
    accessUnit: `000001091000000001${SPS}000001${PPS}000001060501ff8000000165888400000165007f`,
    sps: SPS,
    pps: PPS,
    slices: ['658884', '65007f'],
  },
  {
    name: 'emulation prevention bytes and trailing zeros',
    accessUnit: `000000016700000301800000000001${PPS}000001650000030001ff0000`,
    sps: '670000030180',
    pps: PPS,
    slices: ['650000030001ff'],
  },
  { name: 'a frame without parameter sets', accessUnit: '00000001419a01', slices: ['419a01'] },
  { name: 'empty NAL units', accessUnit: '00000100000141ff000001', slices: ['41ff'] },
  { name: 'data without a start code', accessUnit: '6764001f', slices: [] },
  { name: 'a truncated start code', accessUnit: '0000', slices: [] },
];

const RECORDED_FRAME_COUNT = 3;

/** The first access units that the real client receives from the real companion, keyframe first. */
export async function recordAccessUnits(): Promise<Buffer[]> {
  const { companion, desktop, close } = await startTestCompanion();
  try {
    const controller = await connectNodeClient(await pairNodeClient(companion));
    const sink = new RecordingSink();
    await streamWindow(controller, (window) => window.appName === 'Editor', { sink });
    // A static window can be sharp after its keyframe, and then sends nothing more.
    while (sink.frames.length < RECORDED_FRAME_COUNT) {
      const frameCount = sink.frames.length;
      desktop.editor.setText(`Frame ${frameCount}`);
      await waitUntil('a frame arrives', () => sink.frames.length > frameCount);
    }
    controller.close();
    return sink.frames.slice(0, RECORDED_FRAME_COUNT).map(({ data }) => Buffer.from(data));
  } finally {
    await close();
  }
}
