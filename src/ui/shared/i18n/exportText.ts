import type { i18n } from 'i18next';

import type { ExportText } from '@data/export/exportText';

import { formatDate } from './dateText';
import { describeEvent, describeResult } from './matchText';
import {
  listResultDetails,
  describeResultsFilter,
  explainResult,
  formatColumnHeading,
  formatEntryTime,
  formatScoresTitle,
} from './reportText';
import { describeRules } from './rulesText';

export function createExportText(translator: i18n): ExportText {
  const { t } = translator;
  return {
    languageTag: translator.resolvedLanguage ?? translator.language,
    getLabel: label => t(`report.${label}`),
    formatSport: sport => t(`sports.${sport}`),
    formatColumnHeading: (rules, heading) => formatColumnHeading(t, rules, heading),
    formatEntryTime: (rules, entry) => formatEntryTime(t, rules, entry),
    formatScoresTitle: rules => formatScoresTitle(t, rules),
    formatDateTime: isoTime => formatDate(translator, 'dateTime', isoTime),
    formatPageNumber: (page, pageCount) => t('report.page', { page, pageCount }),
    describeRules: rules => describeRules(t, rules),
    describeResult: match => describeResult(t, match),
    explainResult: match => explainResult(t, match),
    listResultDetails: match => listResultDetails(t, match),
    describeEvent: (match, event) => describeEvent(t, match, event),
    describeMissingEvents: count => t('summary.missingEvents', { count }),
    describeResultsFilter: filter => describeResultsFilter(translator, filter),
    nameResults: sport =>
      sport === null
        ? t('export.allResultsFile')
        : t('export.sportResultsFile', { sport: t(`sports.${sport}`) }),
  };
}
