import type { Logger } from 'pino';
import { parseEnvironment } from '../src/config.ts';
import type { AppAudioGateway } from '../src/telephony/appAudioGateway.ts';
import { TelephonyEnvironmentSchema } from '../src/telephony/telephonyEnvironment.ts';
import { WebRtcGateway } from '../src/telephony/webrtc/webRtcGateway.ts';

/** Real WebRTC on the loopback address. For a phone, set TELEPHONY_PUBLIC_ADDRESS to this machine's address. */
export function createDevAppAudio(logger: Logger): AppAudioGateway {
  const environment = parseEnvironment(TelephonyEnvironmentSchema, process.env);
  const address = environment.TELEPHONY_PUBLIC_ADDRESS ?? '127.0.0.1';
  const settings = {
    bindAddress: address,
    publicAddress: address,
    portRange: environment.WEBRTC_PORT_RANGE,
  };
  return new WebRtcGateway(settings, logger);
}
