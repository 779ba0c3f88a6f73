import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccountScreen } from '../../screens/AccountScreen';
import { BusinessHoursScreen } from '../../screens/BusinessHoursScreen';
import { SavedReplyScreen } from '../../screens/SavedReplyScreen';
import { ServicesScreen } from '../../screens/ServicesScreen';
import { buildAppointment, createCustomerApi, toStart } from '../support/customerRecords';
import { buildProfile, createUuid } from '../support/factories';
import { createFakeApi, FakeApiError } from '../support/fakeApi';
import { renderScreen } from '../support/render';
import { pressControl } from '../support/pressControl';
import { createSettingsApi } from '../support/settingsApi';
import { flushPromises } from '../support/testSession';

async function pickDateOrTime(buttonName: RegExp, value: string) {
  await pressControl(buttonName);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
}

async function submitSheet() {
  // The section's own Add button precedes the sheet's.
  const [, sheetButton] = screen.getAllByRole('button', { name: 'Add' });
  if (!sheetButton) throw new Error('No sheet with an "Add" button is open');
  fireEvent.press(sheetButton);
  await act(flushPromises);
}

describe('Account', () => {
  it.each([
    ['manager', 1],
    ['advisor', 0],
  ] as const)('shows a %s the dealership settings %d times', async (role, expectedCount) => {
    await renderScreen(AccountScreen, { api: createFakeApi({ profile: buildProfile({ role }) }) });

    expect(screen.queryAllByText('Dealership settings')).toHaveLength(expectedCount);
  });

  it('counts the channels that are not connected', async () => {
    const api = createFakeApi();
    const connected = { status: 'connected', lastReceivedAt: null };
    api.setHandler('GET /channels', () => ({
      calls: connected,
      texts: connected,
      photos: { status: 'notConfigured' },
      email: connected,
      chat: connected,
      inboundEmailAddress: null,
      widgetSnippet: '',
      chatOrigins: [],
      lastImport: null,
    }));

    await renderScreen(AccountScreen, { api });

    expect(await screen.findByText('1 not connected')).toBeOnTheScreen();
  });

  it('turns "Ring me for calls" off', async () => {
    const { api } = await renderScreen(AccountScreen);

    await pressControl('Ring me for calls', 'switch');

    expect(api.records.profile.ringsForCalls).toBe(false);
  });

  it('turns "Ring me for calls" back on when the change fails', async () => {
    const { api } = await renderScreen(AccountScreen);
    api.failRequests('PATCH /me', 'noResponse');

    await pressControl('Ring me for calls', 'switch');

    expect(screen.getByRole('switch', { name: 'Ring me for calls' })).toBeChecked();
  });
});

describe('Business hours', () => {
  it('copies Monday’s hours to the other weekdays', async () => {
    const { api } = await renderScreen(BusinessHoursScreen, { api: createSettingsApi() });

    await pickDateOrTime(/^Monday opens/, '09:00');
    await pressControl('Copy Mon to Tue–Fri');
    await pressControl('Save');

    expect(api.records.dealership.businessHours.map(({ open }) => open)).toEqual(Array(5).fill('09:00'));
  });

  it('does not save a closing time before the opening time', async () => {
    const { api } = await renderScreen(BusinessHoursScreen, { api: createSettingsApi() });

    await pickDateOrTime(/^Monday closes/, '06:00');
    await pressControl('Save');

    expect(screen.getByText('Closing time must be after opening time.')).toBeOnTheScreen();
    expect(api.getRequests('PUT /dealership')).toEqual([]);
  });

  it('adds a holiday', async () => {
    const { api } = await renderScreen(BusinessHoursScreen, { api: createSettingsApi() });

    await pressControl('New holiday');
    fireEvent.changeText(screen.getByLabelText('Name'), 'New Year');
    await pickDateOrTime(/^Date,/, '2099-01-01');
    await submitSheet();
    await pressControl('Save');

    expect(api.records.dealership.holidays).toEqual([{ date: '2099-01-01', name: 'New Year' }]);
  });

  it('counts the active appointments on the date of a new holiday', async () => {
    const start = toStart('09:00', '2099-01-01');
    const api = createCustomerApi([
      buildAppointment({ start }),
      buildAppointment({ start, status: 'cancelled' }),
    ]);
    await renderScreen(BusinessHoursScreen, { api });
    await pressControl('New holiday');

    await pickDateOrTime(/^Date,/, '2099-01-01');

    expect(await screen.findByText(/^1 appointment is booked that day/)).toBeOnTheScreen();
  });

  it('asks before discarding changes', async () => {
    await renderScreen(BusinessHoursScreen, { api: createSettingsApi() });

    await pressControl('Open on Sunday', 'switch');
    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Services and capacity', () => {
  async function addService(name: string) {
    await pressControl('New service');
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    await pressControl('120 min', 'radio');
    await submitSheet();
  }

  it('saves a new service and the capacity', async () => {
    const { api } = await renderScreen(ServicesScreen, { api: createSettingsApi() });

    await addService('Ceramic coating');
    await pressControl('Increase: Appointments at once');
    await pressControl('Save');

    expect(api.records.dealership).toMatchObject({
      slotCapacity: 3,
      serviceTypes: [{ name: 'Oil change' }, { name: 'Ceramic coating', durationMin: 120 }],
    });
  });

  it('refuses a name that is in use', async () => {
    await renderScreen(ServicesScreen, { api: createSettingsApi() });

    await addService('oil change ');

    expect(screen.getByText('You already have a service with this name.')).toBeOnTheScreen();
  });
});

describe('a saved reply', () => {
  const savedReply = { id: createUuid(), version: 1, title: 'Ready', body: 'Your car is ready, ' };

  async function renderEditor() {
    const api = createFakeApi({ savedReplies: [savedReply] });
    api.setHandler('PUT /saved-replies/:id', ({ body }) => ({ ...savedReply, ...body }));
    await renderScreen(SavedReplyScreen, { api, params: { savedReplyId: savedReply.id } });
    await pressControl('Customer');
    return api;
  }

  it('previews an inserted field', async () => {
    await renderEditor();

    expect(screen.getByText('Your car is ready, Jordan')).toBeOnTheScreen();
  });

  it('replaces another manager’s version only after asking', async () => {
    const api = await renderEditor();
    api.records.savedReplies = [{ ...savedReply, version: 2 }];
    api.failRequests('PUT /saved-replies/:id', new FakeApiError(409, 'version_conflict'));

    await pressControl('Save');
    await pressControl('Save mine');

    expect(api.getRequests('PUT /saved-replies/:id').map(({ body }) => body.version)).toEqual([1, 2]);
  });
});
