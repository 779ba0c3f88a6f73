/**
 * Returns uninitialized samples from Node's buffer pool. `new Int16Array` makes a native allocation each time,
 * and at thousands of frames a second, collecting those delays packets.
 */
export function allocateSamples(sampleCount: number): Int16Array {
  const bytes = Buffer.allocUnsafe(sampleCount * Int16Array.BYTES_PER_ELEMENT);
  return new Int16Array(bytes.buffer, bytes.byteOffset, sampleCount);
}
