import { openTab } from './support/actions';
import { CLOSED_NOW } from './support/businessHours';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

// The first slot is days away, so it cannot pass during the rehearsal.
test.use({ dealershipFields: CLOSED_NOW });

test('a manager adds a service and an answer, and the AI uses both in a rehearsal', async ({
  page,
  signIn,
}) => {
  async function sendTurn(text: string, expectedReply: string) {
    await page.getByLabel('Type what a caller says').fill(text);
    await getButton(page, 'Send').click();
    await expect(page.getByText(expectedReply).last()).toBeVisible();
  }

  await signIn();
  await openTab(page, 'Account');

  await getButton(page, /^Services and capacity/).click();
  await getButton(page, 'New service').click();
  await page.getByLabel('Name', { exact: true }).fill('Ceramic coating');
  await getButton(page, 'Add').click();
  await getButton(page, 'Save').click();

  await getButton(page, /^AI answering/).click();
  await getButton(page, /^Questions and answers/).click();
  await getButton(page, 'Do you have a shuttle?').click();
  await page.getByLabel('Answer, English').fill('Our shuttle leaves every hour.');
  await getButton(page, 'Save').click();
  await expect(page.getByText('What the AI can answer')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByLabel('Greeting', { exact: true }).fill('Welcome to the best shop in town.');
  await getButton(page, 'Save and try the AI').click();

  await expect(page.getByText(/this call is transcribed\. Welcome to the best shop in town\./)).toBeVisible();
  await sendTurn('Is there a shuttle?', 'Our shuttle leaves every hour.');
  await sendTurn('This is Dana Reyes, I need a ceramic coating for my 2019 Civic', 'The soonest I have');
  await sendTurn('The first one', 'To confirm: Ceramic coating for your 2019 Honda Civic');
});
