import account from './account';
import backup from './backup';
import calendar from './calendar';
import columns from './columns';
import common from './common';
import costs from './costs';
import documents from './documents';
import doses from './doses';
import editor from './editor';
import lists from './lists';
import observations from './observations';
import overview from './overview';
import pets from './pets';
import photos from './photos';
import records from './records';
import reminders from './reminders';
import reports from './reports';
import schedule from './schedule';
import search from './search';
import server from './server';
import settings from './settings';
import shell from './shell';
import spreadsheets from './spreadsheets';
import subscriptions from './subscriptions';
import sync from './sync';
import tables from './tables';
import time from './time';
import treatments from './treatments';
import upcoming from './upcoming';
import vaccinations from './vaccinations';
import validation from './validation';
import weights from './weights';

export default {
  account,
  backup,
  calendar,
  columns,
  common,
  costs,
  documents,
  doses,
  editor,
  lists,
  observations,
  overview,
  pets,
  photos,
  records,
  reminders,
  reports,
  schedule,
  search,
  server,
  settings,
  shell,
  spreadsheets,
  subscriptions,
  sync,
  tables,
  time,
  treatments,
  upcoming,
  vaccinations,
  validation,
  weights,
};
