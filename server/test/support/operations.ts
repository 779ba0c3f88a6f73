import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { seedSampleDealership } from '../../dev/seed/seedSampleDealership.ts';
import { alerts } from '../../src/db/schema/alerts.ts';
import { appointments } from '../../src/db/schema/appointments.ts';
import { calls } from '../../src/db/schema/calls.ts';
import { media } from '../../src/db/schema/media.ts';
import { savedReplies } from '../../src/db/schema/savedReplies.ts';
import { findActiveStaffByEmail } from '../../src/services/staff/staffMembers.ts';
import { signInStaffMember } from './dealerships.ts';
import type { TestServer } from './testServer.ts';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Every HTTP operation of openapi.json, with the names of its inputs. */
export const OPERATIONS = Object.entries(document.paths)
  .filter(([path]) => path !== '/events')
  .flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => {
      const schema = operation.requestBody?.content['application/json']?.schema;
      const bodySchema = schema?.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
      const bodyFields = Object.keys(bodySchema?.properties ?? {}).map((name) => ({
        name,
        in: 'body',
        required: bodySchema.required?.includes(name),
      }));
      return {
        name: `${method.toUpperCase()} ${path}`,
        method,
        path,
        access: operation['x-access'],
        inputs: [...(operation.parameters ?? []), ...bodyFields],
      };
    }),
  );

/** Seeds the sample dealership, and returns its manager with a valid value for every input name. */
export async function seedExampleValues(server: TestServer) {
  const { db } = server;
  await seedSampleDealership(server.context);
  const manager = await signInStaffMember(server, await findActiveStaffByEmail(db, 'alex@lakeside.example'));
  const advisor = await findActiveStaffByEmail(db, 'sam@lakeside.example');
  const { body: invite } = await manager.api
    .post('/invites')
    .send({ email: 'new@lakeside.example', role: 'advisor' });
  const [[alert], [appointment], [call], [file], [savedReply]] = await Promise.all(
    [alerts, appointments, calls, media, savedReplies].map((table) =>
      db.select().from(table).where(eq(table.dealershipId, manager.dealershipId)),
    ),
  );

  const idsByResource = {
    alerts: alert.id,
    appointments: appointment.id,
    calls: call.id,
    chat: manager.dealershipId,
    conversations: call.conversationId,
    customers: appointment.customerId,
    invites: invite.id,
    media: file.id,
    open: call.conversationId,
    'saved-replies': savedReply.id,
    staff: advisor.id,
    vehicles: appointment.vehicleId,
  };
  const valuesByName = {
    conversationId: call.conversationId,
    messageId: call.messageId,
    customerId: appointment.customerId,
    serviceTypeId: appointment.serviceTypeId,
    date: '2027-01-19',
    from: '2027-01-04',
    to: '2027-01-19',
    start: '2027-01-19T15:00:00Z',
    email: 'someone@lakeside.example',
    isMuted: true,
    linkType: 'invite',
    make: 'Honda',
    origin: 'https://www.lakeside.example',
    platform: 'ios',
    role: 'advisor',
    sequence: 1,
    version: 1,
    body: 'example text',
    clientMessageId: 'example-id',
    message: { clientMessageId: 'example-id', body: 'example text' },
  };

  const chatHeaders = { Origin: valuesByName.origin, 'X-Visitor-Token': randomUUID() };

  /** Sends `operation` through `api` with valid values, apart from `overrides`. */
  function sendRequest(api, operation, overrides = {}) {
    const values = { ...valuesByName, id: idsByResource[operation.path.split('/')[1]], ...overrides };
    function pickInputs(location) {
      const inputs = operation.inputs.filter(
        (input) => input.in === location && (input.required || input.name in values),
      );
      return Object.fromEntries(
        inputs.map(({ name }) => [name, name in values ? values[name] : 'example text']),
      );
    }

    const path = operation.path.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(values[name]));
    const request = api[operation.method](path).query(pickInputs('query')).set(chatHeaders);
    return operation.method === 'get' ? request : request.send(pickInputs('body'));
  }

  return { manager, sendRequest };
}
