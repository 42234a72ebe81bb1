import type { Translations } from '../en';
import { appText } from './app';
import { linkText } from './link';
import { matchText } from './match';
import { recordsText } from './records';
import { setupText } from './setup';

export const fr: Translations = {
  ...appText,
  ...linkText,
  ...matchText,
  ...recordsText,
  ...setupText,
};
