import { Command } from 'commander';
import { z } from 'zod';
import type { Transaction } from '../db/database.ts';
import { NotFoundError, ValidationError } from '../errors.ts';
import { EmailInputSchema, PhoneInputSchema } from '../schemas/common.ts';
import { TimeZoneSchema } from '../schemas/dealership.ts';
import type { ServiceContext } from '../services/context.ts';
import { createDealership } from '../services/dealerships/createDealership.ts';
import { findDealershipByNumber } from '../services/dealerships/getDealership.ts';
import { issueInvite, sendInviteEmail } from '../services/staff/invites.ts';
import { findActiveStaffByEmail } from '../services/staff/staffMembers.ts';
import { createArgumentParser, runWithContext } from './commandContext.ts';

interface InviteOptions {
  number: string;
  managerEmail: string;
}

export const createDealershipCommand = createInviteCommand('create-dealership')
  .description('create a dealership and invite its first manager')
  .requiredOption(
    '--name <name>',
    'the name that callers hear',
    createArgumentParser(z.string().trim().min(1).max(80)),
  )
  .requiredOption(
    '--timezone <zone>',
    'an IANA time zone, such as America/Chicago',
    createArgumentParser(TimeZoneSchema),
  )
  .action(({ name, timezone, number, managerEmail }: InviteOptions & { name: string; timezone: string }) =>
    runWithContext(async (context) => {
      const report = await context.db.transaction(async (tx) => {
        const dealership = await createDealership(tx, { name, timezone, dealershipNumber: number });
        return inviteManager(context, tx, dealership.id, managerEmail);
      });
      console.log(`Created ${name}.\n${report}`);
    }),
  );

export const inviteManagerCommand = createInviteCommand('invite-manager')
  .description('invite a manager to an existing dealership, for example after the first invite has expired')
  .action(({ number, managerEmail }: InviteOptions) =>
    runWithContext(async (context) => {
      const dealership = await findDealershipByNumber(context.db, number);
      if (!dealership) throw new NotFoundError(`Dealership ${number}`);
      console.log(
        await context.db.transaction((tx) => inviteManager(context, tx, dealership.id, managerEmail)),
      );
    }),
  );

function createInviteCommand(name: string): Command {
  return new Command(name)
    .requiredOption(
      '--number <phone>',
      'the number that customers call and text',
      createArgumentParser(PhoneInputSchema),
    )
    .requiredOption(
      '--manager-email <email>',
      'who receives the invite',
      createArgumentParser(EmailInputSchema),
    );
}

/** Returns the report for the operator, who can pass the link on when email is not configured. */
async function inviteManager(
  context: ServiceContext,
  tx: Transaction,
  dealershipId: string,
  email: string,
): Promise<string> {
  if (await findActiveStaffByEmail(tx, email)) {
    throw new ValidationError('email_in_use', `${email} already has a Lanebell account.`);
  }

  const invite = await issueInvite(context, tx, dealershipId, { email, role: 'manager', inviterId: null });
  if (!context.gateways.email)
    return `SMTP_URL is not set, so send ${email} this invite yourself:\n${invite.link}`;

  await sendInviteEmail(context, tx, invite);
  return `The server will email ${email} this invite:\n${invite.link}`;
}
