/** The Emscripten build of libfvad ships no types. The functions are those of its fvad.h. */
declare module '@echogarden/fvad-wasm' {
  interface FvadModule {
    HEAP16: Int16Array;
    _malloc(byteCount: number): number;
    _fvad_new(): number;
    _fvad_free(instance: number): void;
    _fvad_set_mode(instance: number, mode: number): number;
    _fvad_set_sample_rate(instance: number, sampleRateHz: number): number;
    /** Returns 1 for voice, 0 for no voice and -1 for an invalid `sampleCount`. */
    _fvad_process(instance: number, framePointer: number, sampleCount: number): number;
  }

  export default function loadFvad(): Promise<FvadModule>;
}
