import {
  AppAudioAnswerSchema,
  AppAudioOfferSchema,
  CallbackInputSchema,
  CallPageSchema,
  CallSchema,
  MuteInputSchema,
} from '../schemas/calls.ts';
import { IdParamsSchema } from '../schemas/common.ts';
import { getCall, listActiveCalls } from '../services/calls/loadCalls.ts';
import { CallControls } from '../telephony/callControls.ts';
import { defineRoute } from './defineRoute.ts';

const CALL_ACTION = {
  method: 'post',
  access: 'staff',
  params: IdParamsSchema,
  response: CallSchema,
} as const;
const APP_AUDIO_ACTION = { ...CALL_ACTION, body: AppAudioOfferSchema, response: AppAudioAnswerSchema };

export const callRoutes = [
  defineRoute({
    operationId: 'listActiveCalls',
    summary: 'Lists the calls that have not ended, oldest first',
    method: 'get',
    path: '/calls/active',
    access: 'staff',
    response: CallPageSchema,
    handler: async ({ context, actor }) => ({
      items: await listActiveCalls(context.db, actor.dealershipId),
      nextCursor: null,
    }),
  }),
  defineRoute({
    operationId: 'getCall',
    summary: 'Returns one call',
    method: 'get',
    path: '/calls/:id',
    access: 'staff',
    params: IdParamsSchema,
    response: CallSchema,
    handler: ({ context, actor, params }) => getCall(context.db, actor.dealershipId, params.id),
  }),
  defineRoute({
    operationId: 'startCallback',
    summary: "Rings the staff member's mobile, then dials the customer from the dealership's number",
    method: 'post',
    path: '/calls/callback',
    access: 'staff',
    body: CallbackInputSchema,
    response: CallSchema,
    status: 201,
    handler: async ({ context, actor, body }) =>
      getCall(context.db, actor.dealershipId, await context.calls.startCallback(actor, body.conversationId)),
  }),
  defineRoute({
    ...APP_AUDIO_ACTION,
    operationId: 'answerCall',
    summary: 'Answers a ringing call in the app; every answer after the first gets a 409',
    path: '/calls/:id/answer',
    handler: ({ context, actor, params, body }) =>
      new CallControls(context, actor, params.id).answer(body.sdpOffer),
  }),
  defineRoute({
    ...APP_AUDIO_ACTION,
    operationId: 'takeOverCall',
    summary: 'Takes a call over from the AI, in the app',
    path: '/calls/:id/take-over',
    handler: ({ context, actor, params, body }) =>
      new CallControls(context, actor, params.id).takeOver(body.sdpOffer),
  }),
  defineRoute({
    ...APP_AUDIO_ACTION,
    operationId: 'moveCallToApp',
    summary: "Replaces the staff member's leg with new in-app audio",
    path: '/calls/:id/app-audio',
    handler: ({ context, actor, params, body }) =>
      new CallControls(context, actor, params.id).moveToApp(body.sdpOffer),
  }),
  defineRoute({
    ...CALL_ACTION,
    operationId: 'declineCall',
    summary: 'Stops the ringing for the signed-in staff member only',
    path: '/calls/:id/decline',
    handler: ({ context, actor, params }) => new CallControls(context, actor, params.id).decline(),
  }),
  defineRoute({
    ...CALL_ACTION,
    operationId: 'sendCallToAi',
    summary: 'Lets the AI answer a ringing call now',
    path: '/calls/:id/send-to-ai',
    handler: ({ context, actor, params }) => new CallControls(context, actor, params.id).sendToAi(),
  }),
  defineRoute({
    ...CALL_ACTION,
    operationId: 'setCallMuted',
    summary: "Mutes or unmutes the staff member's leg",
    method: 'put',
    path: '/calls/:id/mute',
    body: MuteInputSchema,
    handler: ({ context, actor, params, body }) =>
      new CallControls(context, actor, params.id).setMuted(body.isMuted),
  }),
  defineRoute({
    ...CALL_ACTION,
    operationId: 'endCall',
    summary: "Hangs up the staff member's call",
    path: '/calls/:id/end',
    handler: ({ context, actor, params }) => new CallControls(context, actor, params.id).hangUp(),
  }),
];
