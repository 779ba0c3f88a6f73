import { fireEvent, screen } from '@testing-library/react-native';
import { StaffScreen } from '../../screens/StaffScreen';
import { buildStaffMember, createUuid } from '../support/factories';
import { createFakeApi, FakeApiError } from '../support/fakeApi';
import { pressControl } from '../support/pressControl';
import { renderScreen } from '../support/render';

const advisor = buildStaffMember();
const invite = {
  id: createUuid(),
  email: 'jordan@lakeside.example',
  role: 'advisor',
  expiresAt: '2020-01-15T12:00:00.000Z',
};

function renderStaffScreen() {
  const api = createFakeApi({ staffMembers: [advisor] });
  api.setHandler('GET /invites', () => ({ items: [invite] }));
  api.setHandler('POST /invites', ({ body }) => ({ ...invite, ...body }));
  api.setHandler('POST /invites/:id/resend', () => invite);
  api.setHandler('DELETE /invites/:id', () => null);
  api.setHandler('PATCH /staff/:id', ({ body }) => ({ ...advisor, ...body }));
  api.setHandler('DELETE /staff/:id', () => null);
  return renderScreen(StaffScreen, { api });
}

it('invites an address with the selected role', async () => {
  const { api } = await renderStaffScreen();
  await pressControl('Invite a teammate');
  fireEvent.changeText(screen.getByLabelText('Their work email'), 'casey@lakeside.example');
  await pressControl(/^Manager/, 'radio');

  await pressControl('Send invite');

  expect(api.getRequests('POST /invites')).toMatchObject([
    { body: { email: 'casey@lakeside.example', role: 'manager' } },
  ]);
});

it('resends an expired invite', async () => {
  const { api } = await renderStaffScreen();
  await pressControl(/^jordan.*Expired Jan/);

  await pressControl(/^Resend invite/);

  expect(api.getRequests('POST /invites/:id/resend')).toMatchObject([{ params: { id: invite.id } }]);
});

it('revokes an invite after a confirmation', async () => {
  const { api } = await renderStaffScreen();
  await pressControl(/^jordan/);
  await pressControl('Revoke invite');

  await pressControl('Revoke');

  expect(api.getRequests('DELETE /invites/:id')).toMatchObject([{ params: { id: invite.id } }]);
});

it('shows a changed role in the list', async () => {
  await renderStaffScreen();
  await pressControl(/^Sam Ortiz, Advisor/);

  await pressControl(/^Manager/, 'radio');

  expect(screen.getByRole('button', { name: /^Sam Ortiz, Manager/ })).toBeOnTheScreen();
});

it('does not offer the last manager the advisor role', async () => {
  await renderStaffScreen();

  await pressControl(/^Alex Rivera/);

  expect(screen.getByRole('radio', { name: /^Advisor/ })).toBeDisabled();
  expect(screen.getByText(/make someone else a manager first/)).toBeOnTheScreen();
});

it("shows the server's refusal of a role change", async () => {
  const { api } = await renderStaffScreen();
  api.failRequests('PATCH /staff/:id', new FakeApiError(422, 'last_manager'));
  await pressControl(/^Sam Ortiz/);

  await pressControl(/^Manager/, 'radio');

  expect(screen.getByText('Make someone else a manager first.')).toBeOnTheScreen();
});

it('removes a member after a confirmation', async () => {
  await renderStaffScreen();
  await pressControl(/^Sam Ortiz/);
  await pressControl('Remove from staff');

  await pressControl('Remove');

  expect(screen.queryByRole('button', { name: /^Sam Ortiz/ })).toBeNull();
});
