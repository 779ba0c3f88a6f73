import { readFileSync } from 'node:fs';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { AppAudioGateway } from './appAudioGateway.ts';
import { SipGateway } from './sip/sipGateway.ts';
import { DEFAULT_SIP_PORTS, type SipSettings } from './sip/sipSettings.ts';
import type { TelephonyGateway } from './telephonyGateway.ts';
import { WebRtcGateway } from './webrtc/webRtcGateway.ts';

const PortSchema = z.coerce.number<string>().int().min(1).max(65_535);

/** For example "20000-20999". */
const PortRangeSchema = z
  .string()
  .transform((range) => range.split('-'))
  .pipe(z.tuple([PortSchema, PortSchema]))
  .refine(([minPort, maxPort]) => minPort < maxPort, 'The first port must be lower than the last port');

const AddressListSchema = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.cidrv4()], 'Expected an IPv4 address or CIDR range')));

const VariablesSchema = z.object({
  SIP_TRUNK_HOST: z.hostname().optional(),
  SIP_TRUNK_PORT: PortSchema.optional(),
  SIP_TRANSPORT: z.enum(['udp', 'tls']).default('udp'),
  SIP_PORT: PortSchema.optional(),
  SIP_USERNAME: z.string().optional(),
  SIP_PASSWORD: z.string().optional(),
  SIP_REGISTER: z.stringbool().optional(),
  SIP_ALLOWED_ADDRESSES: AddressListSchema.default([]),
  SIP_TLS_CA_FILE: z.string().optional(),
  SIP_TLS_CERT_FILE: z.string().optional(),
  SIP_TLS_KEY_FILE: z.string().optional(),
  TELEPHONY_BIND_ADDRESS: z.ipv4().default('0.0.0.0'),
  TELEPHONY_PUBLIC_ADDRESS: z.ipv4().optional(),
  RTP_PORT_RANGE: PortRangeSchema.default([20_000, 21_999]),
  RTP_TIMEOUT_SEC: z.coerce.number().int().min(1).default(30),
  WEBRTC_PORT_RANGE: PortRangeSchema.default([22_000, 22_499]),
});

type TelephonyEnvironment = z.output<typeof VariablesSchema>;

/** In each pair, setting the first variable makes the second one required. */
const DEPENDENT_VARIABLES = [
  ['SIP_TRUNK_HOST', 'TELEPHONY_PUBLIC_ADDRESS'],
  ['SIP_REGISTER', 'SIP_USERNAME'],
  ['SIP_USERNAME', 'SIP_PASSWORD'],
  ['SIP_PASSWORD', 'SIP_USERNAME'],
  ['SIP_TLS_CERT_FILE', 'SIP_TLS_KEY_FILE'],
] as const;

export const TelephonyEnvironmentSchema = VariablesSchema.superRefine((environment, context) => {
  for (const [name, requiredName] of DEPENDENT_VARIABLES) {
    if (environment[name] && !environment[requiredName]) {
      context.addIssue({ code: 'custom', path: [requiredName], message: `Required when ${name} is set` });
    }
  }
});

export interface CallGateways {
  trunk: TelephonyGateway;
  appAudio: AppAudioGateway;
}

/** Returns null when no SIP trunk is configured. */
export function createCallGateways(environment: TelephonyEnvironment, logger: Logger): CallGateways | null {
  const settings = createSipSettings(environment);
  if (!settings) return null;
  const callLogger = logger.child({ channel: 'call' });
  return {
    trunk: new SipGateway(settings, callLogger),
    appAudio: new WebRtcGateway({ ...settings.media, portRange: environment.WEBRTC_PORT_RANGE }, callLogger),
  };
}

function createSipSettings(environment: TelephonyEnvironment): SipSettings | null {
  const { SIP_TRANSPORT: transport, SIP_USERNAME: username, SIP_PASSWORD: password } = environment;
  if (!environment.SIP_TRUNK_HOST || !environment.TELEPHONY_PUBLIC_ADDRESS) return null;

  const credentials = username && password ? { username, password } : null;
  return {
    trunkHost: environment.SIP_TRUNK_HOST,
    trunkPort: environment.SIP_TRUNK_PORT ?? DEFAULT_SIP_PORTS[transport],
    transport,
    port: environment.SIP_PORT ?? DEFAULT_SIP_PORTS[transport],
    credentials,
    shouldRegister: environment.SIP_REGISTER ?? credentials !== null,
    allowedAddresses: environment.SIP_ALLOWED_ADDRESSES,
    tls: {
      ca: readOptionalFile(environment.SIP_TLS_CA_FILE),
      cert: readOptionalFile(environment.SIP_TLS_CERT_FILE),
      key: readOptionalFile(environment.SIP_TLS_KEY_FILE),
    },
    media: {
      bindAddress: environment.TELEPHONY_BIND_ADDRESS,
      publicAddress: environment.TELEPHONY_PUBLIC_ADDRESS,
      portRange: environment.RTP_PORT_RANGE,
      inactivityTimeoutMs: environment.RTP_TIMEOUT_SEC * 1000,
    },
  };
}

function readOptionalFile(path: string | undefined): string | undefined {
  return path ? readFileSync(path, 'utf8') : undefined;
}
