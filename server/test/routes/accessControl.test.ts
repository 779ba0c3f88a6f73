import { expect, it } from 'vitest';
import { createTestDealership } from '../support/dealerships.ts';
import { OPERATIONS, seedExampleValues } from '../support/operations.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const { sendRequest } = await seedExampleValues(server);
const otherDealership = await createTestDealership(server);

function listOperationNames(access) {
  return OPERATIONS.filter((operation) => operation.access === access).map((operation) => operation.name);
}

function takesRecordId({ method, inputs }) {
  return inputs.some(
    ({ name, required }) =>
      /^(id|conversationId|customerId|serviceTypeId)$/.test(name) && (required || method === 'post'),
  );
}

const protectedOperations = OPERATIONS.filter((operation) => operation.access !== 'public');

it('has only these public routes', () => {
  expect(listOperationNames('public')).toEqual([
    'GET /health',
    'POST /auth/login',
    'POST /auth/link',
    'POST /auth/link/redeem',
    'POST /auth/refresh',
    'POST /auth/logout',
    'POST /auth/invite/preview',
    'POST /auth/invite/accept',
    'GET /open/{linkType}',
    'GET /open/conversations/{id}',
    'GET /widget.js',
    'GET /chat/{id}',
    'POST /chat/{id}/visitors',
    'POST /chat/{id}/messages',
    'GET /chat/{id}/messages',
  ]);
});

it('reserves settings, staff changes, imports and customer deletion for managers', () => {
  expect(listOperationNames('manager')).toEqual(
    expect.arrayContaining([
      'PUT /dealership',
      'POST /saved-replies',
      'PUT /saved-replies/{id}',
      'DELETE /saved-replies/{id}',
      'POST /invites',
      'PATCH /staff/{id}',
      'DELETE /staff/{id}',
      'POST /repair-orders/imports',
      'DELETE /customers/{id}',
    ]),
  );
});

it.each(protectedOperations)('$name answers 401 without a token', async (operation) => {
  expect((await sendRequest(server.api, operation)).status).toBe(401);
});

it.each(OPERATIONS.filter((operation) => operation.access === 'manager'))(
  '$name answers 403 to an advisor',
  async (operation) => {
    expect((await sendRequest(otherDealership.advisor.api, operation)).status).toBe(403);
  },
);

it.each(protectedOperations.filter(takesRecordId))(
  "$name answers 404 for another dealership's ids",
  async (operation) => {
    const response = await sendRequest(otherDealership.manager.api, operation);

    expect(response.body.error).toMatchObject({ code: 'not_found' });
  },
);
