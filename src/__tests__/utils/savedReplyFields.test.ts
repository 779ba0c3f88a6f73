import { fillSavedReply } from '../../utils/savedReplyFields';

const VALUES = { customer: 'Marcus', vehicle: '2022 Accord', staff: 'Alex', dealership: 'Lakeside Motors' };

it.each([
  [
    'fills each field',
    '{customer}, {vehicle}, {staff}, {dealership}',
    {},
    'Marcus, 2022 Accord, Alex, Lakeside Motors',
  ],
  ['drops an empty field with its space', 'Hi {customer}, thanks', { customer: '' }, 'Hi, thanks'],
  ['keeps unknown fields', 'Code {1234}', {}, 'Code {1234}'],
  ['inserts a value literally', 'Hi {customer}', { customer: '$& {staff}' }, 'Hi $& {staff}'],
])('%s', (_description, body, overrides, expectedText) => {
  expect(fillSavedReply(body, { ...VALUES, ...overrides })).toBe(expectedText);
});
