import type { TestServer } from './testServer.ts';

/** Runs the pending jobs and returns the emails that `address` has been sent, oldest first. */
export async function deliverEmails(server: TestServer, address: string) {
  await server.runJobs();
  return server.gateways.email.sentMessages.filter((email) => email.to === address);
}

export async function receiveEmailedLink(server: TestServer, address: string) {
  const emails = await deliverEmails(server, address);
  const url = new URL(emails.at(-1).text.match(/https:\S+/)[0]);
  return { path: url.pathname + url.search, token: url.searchParams.get('token') };
}
