import { appText } from './app';
import { linkText } from './link';
import { matchText } from './match';
import { recordsText } from './records';
import { setupText } from './setup';

export const en = { ...appText, ...linkText, ...matchText, ...recordsText, ...setupText };

export type Translations = typeof en;
