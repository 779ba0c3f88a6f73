import { expect, test } from './support/fixtures';

test('a manager adds a service and an answer, and the AI uses both in a rehearsal', async ({
  page,
  signIn,
}) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();

  async function sendTurn(text: string, expectedReply: string) {
    await page.getByLabel('Type what a caller says').fill(text);
    await pressButton('Send');
    await expect(page.getByText(expectedReply).last()).toBeVisible();
  }

  await signIn();
  await page.getByRole('tab', { name: 'Account' }).click();

  await pressButton(/^Services and capacity/);
  await pressButton('New service');
  await page.getByLabel('Name', { exact: true }).fill('Ceramic coating');
  await pressButton('Add');
  await pressButton('Save');

  await pressButton(/^AI answering/);
  await pressButton(/^Questions and answers/);
  await pressButton('Do you have a shuttle?');
  await page.getByLabel('Answer, English').fill('Our shuttle leaves every hour.');
  await pressButton('Save');
  await expect(page.getByText('What the AI can answer')).toBeVisible();
  await pressButton('Back');
  await page.getByLabel('Greeting', { exact: true }).fill('Welcome to the best shop in town.');
  await pressButton('Save and try the AI');

  await expect(page.getByText(/this call is transcribed\. Welcome to the best shop in town\./)).toBeVisible();
  await sendTurn('Is there a shuttle?', 'Our shuttle leaves every hour.');
  await sendTurn('This is Dana Reyes, I need a ceramic coating for my 2019 Civic', 'The soonest I have');
  await sendTurn('The first one', 'To confirm: Ceramic coating for your 2019 Honda Civic');
});
