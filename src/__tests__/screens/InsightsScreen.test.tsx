import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Insights } from '../../api/generated';
import { InsightsScreen } from '../../screens/InsightsScreen';
import { createFakeApi } from '../support/fakeApi';
import { renderScreen } from '../support/render';

const NO_ACTIVITY: Insights = {
  from: '2027-01-07',
  to: '2027-01-08',
  calls: { staff: 0, ai: 0, missed: 0 },
  callsByDay: [],
  aiBookedCount: 0,
  medianFirstReplySec: null,
  waiting: { count: 0, longestSince: null },
  staffReplies: null,
};

const ACTIVITY: Insights = {
  ...NO_ACTIVITY,
  calls: { staff: 262, ai: 146, missed: 1 },
  callsByDay: [
    { date: '2027-01-07', staff: 200, ai: 100, missed: 1 },
    { date: '2027-01-08', staff: 62, ai: 46, missed: 0 },
  ],
  aiBookedCount: 58,
  medianFirstReplySec: 240,
};

async function renderInsights(getResponse: (dayCount: number) => Insights = () => ACTIVITY) {
  const api = createFakeApi();
  api.setHandler('GET /insights', ({ query }) => getResponse(Number(query.days)));
  return renderScreen(InsightsScreen, { api });
}

it('shows less than 100% when one call was missed', async () => {
  await renderInsights();

  expect(await screen.findByText('99%')).toBeOnTheScreen();
});

it('describes the chart in text', async () => {
  await renderInsights();

  expect(await screen.findByLabelText(/Jan 7: 200 by staff, 100 by AI, 1 missed\./)).toBeOnTheScreen();
});

it.each([
  ['1 missed', 'FigureConversations', { figure: 'missedCalls' }],
  ['Median first reply, 4 min', 'FigureConversations', { figure: 'firstReplies' }],
  ['Booked by AI, 58', 'AiBookings', {}],
])('opens the records behind "%s"', async (name, routeName, params) => {
  const { onNavigate } = await renderInsights();

  fireEvent.press(await screen.findByRole('button', { name }));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith(routeName, { from: '2027-01-07', to: '2027-01-08', ...params }),
  );
});

it('offers a longer period when there was no activity', async () => {
  await renderInsights((dayCount) => (dayCount === 30 ? ACTIVITY : NO_ACTIVITY));

  fireEvent.press(await screen.findByRole('button', { name: 'Show 30 days' }));

  expect(await screen.findByText('99%')).toBeOnTheScreen();
});
