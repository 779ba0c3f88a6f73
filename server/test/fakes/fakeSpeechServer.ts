import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import express, { type RequestHandler } from 'express';
import multer from 'multer';
import wavefile from 'wavefile';
import { z } from 'zod';
import type { SpeechEnvironment } from '../../src/speech/speechEnvironment.ts';
import { encodeWav } from '../../src/speech/wav.ts';
import { createVoiceSamples, decodeSpeech } from './syntheticSpeech.ts';

export const SYNTHESIZED_MS_PER_CHARACTER = 60;

interface FakeSpeechServerOptions {
  /** The engine whose handling of `language` and of errors is imitated. */
  engine?: SpeechEnvironment['TRANSCRIPTION_ENGINE'];
  /** ISO 639 code of the language that every utterance is in. */
  spokenLanguage?: string;
  apiKey?: string;
  outputRateHz?: number;
  recognitionDelayMs?: number;
  synthesisDelayMs?: number;
}

export interface FakeSpeechServer {
  transcriptionUrl: string;
  synthesisUrl: string;
  synthesisRequests: SynthesisRequest[];
  /** `errorBody` is whisper.cpp's status 200 with an `error` field. */
  failure: 'status500' | 'errorBody' | 'plainTextBody' | 'noResponse' | null;
  close(): Promise<void>;
}

const TranscriptionRequestSchema = z.object({
  model: z.string(),
  response_format: z.literal('verbose_json'),
  language: z.string().optional(),
});

const SynthesisRequestSchema = z.object({
  model: z.string(),
  voice: z.string().optional(),
  input: z.string().min(1),
  response_format: z.literal('wav'),
});

type SynthesisRequest = z.infer<typeof SynthesisRequestSchema>;

/** Starts a stand-in for self-hosted speech engines. It transcribes the audio of `encodeSpeech`. */
export async function startFakeSpeechServer(
  options: FakeSpeechServerOptions = {},
): Promise<FakeSpeechServer> {
  const app = express();
  const httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const baseUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}/v1/audio`;

  const server: FakeSpeechServer = {
    transcriptionUrl: `${baseUrl}/transcriptions`,
    synthesisUrl: `${baseUrl}/speech`,
    synthesisRequests: [],
    failure: null,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };

  app.use((request, response, next) => {
    if (options.apiKey && request.headers.authorization !== `Bearer ${options.apiKey}`)
      response.sendStatus(401);
    else if (server.failure === 'status500') response.sendStatus(500);
    else if (server.failure === 'errorBody') response.json({ error: 'failed to process audio' });
    else if (server.failure === 'plainTextBody') response.send('Dana Reyes');
    else if (server.failure !== 'noResponse') next();
  });
  app.post('/v1/audio/transcriptions', multer().single('file'), createTranscriptionHandler(options));
  app.post('/v1/audio/speech', express.json(), createSynthesisHandler(options, server.synthesisRequests));
  return server;
}

function createTranscriptionHandler(options: FakeSpeechServerOptions): RequestHandler {
  const { engine = 'whisper.cpp', spokenLanguage = 'en', recognitionDelayMs = 0 } = options;
  const languageNames = new Intl.DisplayNames('en', { type: 'language' });

  return async (request, response) => {
    const delay = setTimeout(recognitionDelayMs);
    const { language } = TranscriptionRequestSchema.parse(request.body);
    const text = ` ${decodeSpeech(new wavefile.WaveFile(request.file?.buffer).getSamples())}\n`;
    await delay;

    if (engine === 'whisper.cpp') {
      const code = language === 'auto' ? spokenLanguage : (language ?? 'en');
      response.json({
        text: code === spokenLanguage ? text : ' [foreign language]',
        language: languageNames.of(code)?.toLowerCase(),
      });
    } else if (language === 'auto') {
      response.status(400).json({ error: 'Unsupported language: auto' });
    } else {
      response.json({ text, language: language ?? spokenLanguage });
    }
  };
}

function createSynthesisHandler(
  options: FakeSpeechServerOptions,
  requests: SynthesisRequest[],
): RequestHandler {
  const { outputRateHz = 22_050, synthesisDelayMs = 0 } = options;
  const wavsByDuration = new Map<number, Uint8Array>();
  const oneSecond = createVoiceSamples(1000, outputRateHz);

  function getWav(durationMs: number): Uint8Array {
    const length = (durationMs * outputRateHz) / 1000;
    const wav =
      wavsByDuration.get(durationMs) ??
      encodeWav(
        Int16Array.from({ length }, (_value, index) => oneSecond[index % outputRateHz] ?? 0),
        outputRateHz,
      );
    wavsByDuration.set(durationMs, wav);
    return wav;
  }

  return async (request, response) => {
    const delay = setTimeout(synthesisDelayMs);
    const body = SynthesisRequestSchema.parse(request.body);
    requests.push(body);
    const wav = getWav(body.input.length * SYNTHESIZED_MS_PER_CHARACTER);
    await delay;
    response.type('audio/wav').send(wav);
  };
}
