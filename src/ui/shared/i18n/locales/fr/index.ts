import type { Translations } from '../en';
import { appText } from './app';
import { boardText } from './board';
import { homeText } from './home';
import { linkText } from './link';
import { matchText } from './match';
import { recordsText } from './records';
import { scoringText } from './scoring';
import { settingsText } from './settings';
import { setupText } from './setup';
import { storageText } from './storage';

export const fr: Translations = {
  ...appText,
  ...boardText,
  ...homeText,
  ...linkText,
  ...matchText,
  ...recordsText,
  ...scoringText,
  ...settingsText,
  ...setupText,
  ...storageText,
};
