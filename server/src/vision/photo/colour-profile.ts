/** Labels a JPEG with a colour profile. sharp can convert pixels to a profile, but cannot just attach one. */
export function withProfile(jpeg: Buffer, icc: Uint8Array): Buffer {
  const content = Buffer.concat([Buffer.from('ICC_PROFILE\0\x01\x01'), icc]);
  const length = content.length + 2;
  if (length > 0xffff) return jpeg;
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.of(0xff, 0xe2, length >> 8, length & 0xff),
    content,
    jpeg.subarray(2),
  ]);
}
