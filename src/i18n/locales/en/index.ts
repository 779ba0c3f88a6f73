import account from './account.json';
import alerts from './alerts.json';
import appointments from './appointments.json';
import calls from './calls.json';
import channels from './channels.json';
import common from './common.json';
import conversation from './conversation.json';
import customers from './customers.json';
import errors from './errors.json';
import formats from './formats.json';
import inbox from './inbox.json';
import insights from './insights.json';
import settings from './settings.json';
import signIn from './signIn.json';

export const en = {
  account,
  alerts,
  appointments,
  calls,
  channels,
  common,
  conversation,
  customers,
  errors,
  formats,
  inbox,
  insights,
  settings,
  signIn,
};
