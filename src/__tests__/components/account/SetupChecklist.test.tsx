import { screen } from '@testing-library/react-native';
import { SetupChecklist } from '../../../components/account/SetupChecklist';
import { pressControl } from '../../support/pressControl';
import { renderScreen } from '../../support/render';
import { renderSignedInApp } from '../../support/renderApp';
import { createSettingsApi } from '../../support/settingsApi';

function createSetupApi({ hasEditedHours = false } = {}) {
  const api = createSettingsApi();
  api.setHandler('GET /dealership/setup', () => ({
    hasEditedHours,
    hasEditedServices: false,
    hasInvitedStaff: false,
  }));
  return api;
}

it('marks the steps that the server reports as done', async () => {
  await renderScreen(SetupChecklist, { api: createSetupApi({ hasEditedHours: true }) });

  expect(screen.getByRole('button', { name: /, done$/ })).toHaveAccessibleName('Set business hours, done');
});

it.each([
  ['Set business hours', 'Keep these hours'],
  ['Add your services', 'Keep these services'],
])('completes "%s" when the manager keeps the defaults', async (stepLabel, buttonLabel) => {
  await renderSignedInApp({ api: createSetupApi() });
  await pressControl(stepLabel);

  await pressControl(buttonLabel);

  expect(screen.getByRole('button', { name: /, done$/ })).toHaveAccessibleName(`${stepLabel}, done`);
});

it('can be dismissed', async () => {
  await renderScreen(SetupChecklist, { api: createSetupApi() });

  await pressControl('Hide checklist');

  expect(screen.queryByText('Finish setting up')).toBeNull();
});

it('is not shown to an advisor', async () => {
  const api = createSetupApi();
  api.records.profile.role = 'advisor';

  await renderScreen(SetupChecklist, { api });

  expect(screen.queryByText('Finish setting up')).toBeNull();
});
