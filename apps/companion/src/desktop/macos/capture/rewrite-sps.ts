// VideoToolbox can omit the bitstream restriction from its SPS. A decoder may then hold back as
// many frames as the level allows, and on a static window those frames never appear.
// Field names are those of H.264 sections 7.3.2.1.1 and E.1.1.
import { ProtocolError } from '@remote-mac/protocol';

import { BitReader, convertToBits, convertToNalUnit, encodeGolomb } from './bit-string';

const START_CODE = Buffer.from([0, 0, 1]);
const NAL_TYPE_MASK = 0x1f;
const SPS_NAL_TYPE = 7;
const MAX_SPS_BYTES = 4096;
const MAX_REFERENCE_FRAME_COUNT = 16;
const PROFILES_WITH_CHROMA_FIELDS = [44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244];
const EXTENDED_ASPECT_RATIO = 255;
/** vui_parameters_present_flag, then the eight flags that precede the bitstream restriction. */
const EMPTY_VUI_BITS = '1' + '00000000';
const STOP_BIT = '1';

/** Returns the keyframe with its SPS declaring that no frame is reordered. Throws `ProtocolError`. */
export function rewriteKeyframeSps(accessUnit: Buffer): Buffer {
  const { start, end } = findSps(accessUnit);
  const sps = rewriteSps(accessUnit.subarray(start, end));
  return Buffer.concat([accessUnit.subarray(0, start), sps, accessUnit.subarray(end)]);
}

function findSps(accessUnit: Buffer): { start: number; end: number } {
  let codeOffset = accessUnit.indexOf(START_CODE);
  while (codeOffset >= 0) {
    const start = codeOffset + START_CODE.length;
    codeOffset = accessUnit.indexOf(START_CODE, start);
    if (((accessUnit[start] ?? 0) & NAL_TYPE_MASK) !== SPS_NAL_TYPE) continue;
    let end = codeOffset < 0 ? accessUnit.length : codeOffset;
    // The next start code can have four bytes.
    if (accessUnit[end - 1] === 0) end -= 1;
    return { start, end };
  }
  throw new ProtocolError(`Keyframe of ${accessUnit.length} bytes has no SPS`);
}

function rewriteSps(sps: Uint8Array): Uint8Array {
  if (sps.length > MAX_SPS_BYTES) {
    throw new ProtocolError(`SPS of ${sps.length} bytes exceeds ${MAX_SPS_BYTES}`);
  }
  const bits = convertToBits(sps);
  const reader = new BitReader(bits);
  const referenceFrameCount = readFieldsBeforeVui(reader);
  let keptBits = bits.slice(0, reader.offset) + EMPTY_VUI_BITS;
  if (reader.readFlag()) {
    skipVuiBeforeRestriction(reader);
    keptBits = bits.slice(0, reader.offset);
  }
  return convertToNalUnit(keptBits + encodeRestriction(referenceFrameCount) + STOP_BIT);
}

function encodeRestriction(referenceFrameCount: number): string {
  return [
    '1', // bitstream_restriction_flag
    '1', // motion_vectors_over_pic_boundaries_flag
    encodeGolomb(2), // max_bytes_per_pic_denom
    encodeGolomb(1), // max_bits_per_mb_denom
    encodeGolomb(15), // log2_max_mv_length_horizontal
    encodeGolomb(15), // log2_max_mv_length_vertical
    encodeGolomb(0), // max_num_reorder_frames
    encodeGolomb(referenceFrameCount), // max_dec_frame_buffering
  ].join('');
}

/** Returns max_num_ref_frames, which stays as it is: lowering it corrupts the picture. */
function readFieldsBeforeVui(reader: BitReader): number {
  reader.readBits(8); // NAL unit header
  const profile = reader.readBits(8);
  reader.readBits(16); // constraint flags, level_idc
  reader.skipGolombs(1); // seq_parameter_set_id
  if (PROFILES_WITH_CHROMA_FIELDS.includes(profile)) skipChromaFields(reader);
  reader.skipGolombs(1); // log2_max_frame_num_minus4
  skipPictureOrderFields(reader);
  const referenceFrameCount = reader.readGolomb();
  if (referenceFrameCount > MAX_REFERENCE_FRAME_COUNT) {
    throw new ProtocolError(`SPS has max_num_ref_frames ${referenceFrameCount}`);
  }
  reader.readBits(1); // gaps_in_frame_num_value_allowed_flag
  reader.skipGolombs(2); // width, height
  if (!reader.readFlag()) reader.readBits(1); // frame_mbs_only_flag, mb_adaptive_frame_field_flag
  reader.readBits(1); // direct_8x8_inference_flag
  if (reader.readFlag()) reader.skipGolombs(4); // frame_cropping_flag, offsets
  return referenceFrameCount;
}

function skipChromaFields(reader: BitReader): void {
  const is444 = reader.readGolomb() === 3; // chroma_format_idc
  if (is444) reader.readBits(1); // separate_colour_plane_flag
  reader.skipGolombs(2); // bit depths
  reader.readBits(1); // qpprime_y_zero_transform_bypass_flag
  if (!reader.readFlag()) return; // seq_scaling_matrix_present_flag
  for (let listIndex = 0; listIndex < (is444 ? 12 : 8); listIndex += 1) {
    if (reader.readFlag()) skipScalingList(reader, listIndex < 6 ? 16 : 64);
  }
}

function skipScalingList(reader: BitReader, entryCount: number): void {
  let scale = 8;
  for (let index = 0; index < entryCount && scale !== 0; index += 1) {
    scale = (scale + reader.readSignedGolomb() + 256) % 256;
  }
}

function skipPictureOrderFields(reader: BitReader): void {
  const orderType = reader.readGolomb(); // pic_order_cnt_type
  if (orderType === 0) reader.skipGolombs(1); // log2_max_pic_order_cnt_lsb_minus4
  if (orderType !== 1) return;
  reader.readBits(1); // delta_pic_order_always_zero_flag
  reader.skipGolombs(2); // offset_for_non_ref_pic, offset_for_top_to_bottom_field
  reader.skipGolombs(reader.readGolomb()); // offset_for_ref_frame
}

function skipVuiBeforeRestriction(reader: BitReader): void {
  // aspect_ratio_info_present_flag
  if (reader.readFlag() && reader.readBits(8) === EXTENDED_ASPECT_RATIO) reader.readBits(32);
  if (reader.readFlag()) reader.readBits(1); // overscan_info_present_flag
  if (reader.readFlag()) {
    reader.readBits(4); // video_format, video_full_range_flag
    if (reader.readFlag()) reader.readBits(24); // colour_description_present_flag
  }
  if (reader.readFlag()) reader.skipGolombs(2); // chroma_loc_info_present_flag
  if (reader.readFlag()) reader.readBits(65); // timing_info_present_flag
  const hasNalHrd = reader.readFlag();
  if (hasNalHrd) skipHrdParameters(reader);
  const hasVclHrd = reader.readFlag();
  if (hasVclHrd) skipHrdParameters(reader);
  if (hasNalHrd || hasVclHrd) reader.readBits(1); // low_delay_hrd_flag
  reader.readBits(1); // pic_struct_present_flag
}

function skipHrdParameters(reader: BitReader): void {
  const scheduleCount = reader.readGolomb() + 1; // cpb_cnt_minus1
  reader.readBits(8); // bit_rate_scale, cpb_size_scale
  for (let index = 0; index < scheduleCount; index += 1) {
    reader.skipGolombs(2); // bit_rate_value_minus1, cpb_size_value_minus1
    reader.readBits(1); // cbr_flag
  }
  reader.readBits(20); // four delay lengths
}
