import type { i18n } from 'i18next';

import type { ExportText } from '@data/export/exportText';

import { formatDate } from './dateText';
import { describeEvent, describeResult, formatShortPeriod } from './matchText';
import { describeRules } from './rulesText';

export function createExportText(translator: i18n): ExportText {
  const { t } = translator;
  return {
    languageTag: translator.resolvedLanguage ?? translator.language,
    getLabel: label => t(`report.${label}`),
    formatSport: sport => t(`sports.${sport}`),
    formatShortPeriod: (rules, period) => formatShortPeriod(t, rules, period),
    formatDateTime: isoTime => formatDate(translator, 'dateTime', isoTime),
    describeRules: rules => describeRules(t, rules),
    describeResult: match => describeResult(t, match),
    describeEvent: (match, event) => describeEvent(t, match, event),
  };
}
