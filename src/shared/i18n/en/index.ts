import account from './account.json';
import addresses from './addresses.json';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import customer from './customer.json';
import help from './help.json';
import job from './job.json';
import notifications from './notifications.json';
import orders from './orders.json';
import promoter from './promoter.json';
import reviews from './reviews.json';
import shopper from './shopper.json';
import vendor from './vendor.json';
import verification from './verification.json';
import wallet from './wallet.json';

/** English text: one namespace per feature directory, plus `common`. */
export const en = {
  account,
  addresses,
  auth,
  chat,
  common,
  customer,
  help,
  job,
  notifications,
  orders,
  promoter,
  reviews,
  shopper,
  vendor,
  verification,
  wallet,
};
