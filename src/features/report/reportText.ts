import { joinDetails } from '../../shared/lib/joinDetails';
import { groupBy } from '../../shared/lib/records';
import { formatDate } from '../../shared/time/format';
import type { DateRange } from '../../shared/time/localDate';
import { getDatePart, getTimePart, type LocalTime } from '../../shared/time/localDateTime';
import { getAdherencePercent } from '../doses/adherence';
import type { DoseLog } from '../doses/doseLogSchema';
import { formatAmount } from '../localisation/formatAmount';
import { i18n } from '../localisation/i18n';
import {
  describeLimits,
  describeSchedule,
  formatMedicineName,
} from '../medicines/describeMedicine';
import { isAsNeeded } from '../medicines/schedule';
import type { Member } from '../members/memberSchema';
import type { MedicineReport, Report } from './buildReport';

type FormatTime = (time: LocalTime) => string;

const t = i18n.getFixedT(null, 'report');

export const formatReportRange = ({ from, to }: DateRange): string =>
  t('range', { from: formatDate(from, 'withYear'), to: formatDate(to, 'withYear') });

export const formatReportTitle = ({ name }: Member): string => t('text.title', { name });

export const formatDoseTime = ({ scheduledAt }: DoseLog, formatTime: FormatTime): string =>
  t('doseTime', {
    date: formatDate(getDatePart(scheduledAt), 'short'),
    time: formatTime(getTimePart(scheduledAt)),
  });

/** Returns a line such as "4 doses were 1 tablet" for each amount other than the current one. */
export const describeOtherAmounts = ({ otherAmountDoses }: MedicineReport): string[] =>
  [...groupBy(otherAmountDoses, dose => formatAmount(dose.amount, dose.unit))].map(
    ([amount, doses]) => t('otherAmount', { amount, count: doses.length }),
  );

/** A medicine whose schedule changed within the range can have both kinds of dose. */
export const hasScheduledSection = ({ medicine, days }: MedicineReport): boolean =>
  !isAsNeeded(medicine) || days.length > 0;

export const hasAsNeededSection = ({ medicine, asNeededDoses }: MedicineReport): boolean =>
  isAsNeeded(medicine) || asNeededDoses.length > 0;

const listScheduledLines = (report: MedicineReport): string[] => {
  const percent = getAdherencePercent(report.counts);
  return percent === null
    ? [t('noDoses')]
    : [t('text.counts', { ...report.counts, percent }), ...describeOtherAmounts(report)];
};

const listAsNeededLines = ({ asNeededDoses }: MedicineReport, formatTime: FormatTime): string[] => [
  t('asNeededCount', { count: asNeededDoses.length }),
  ...asNeededDoses.map(dose =>
    t('text.dose', {
      time: formatDoseTime(dose, formatTime),
      amount: formatAmount(dose.amount, dose.unit),
    }),
  ),
];

const listMedicineLines = (report: MedicineReport, formatTime: FormatTime): string[] => {
  const { medicine, phase } = report;
  const day = formatDate(medicine.startDate, 'withYear');
  return [
    joinDetails(formatMedicineName(medicine), i18n.t(`medicines:phases.${phase}`, { day })),
    joinDetails(describeSchedule(medicine, formatTime), describeLimits(medicine.schedule)),
    medicine.endDate
      ? formatReportRange({ from: medicine.startDate, to: medicine.endDate })
      : t('text.from', { date: day }),
    ...(hasScheduledSection(report) ? listScheduledLines(report) : []),
    ...(hasAsNeededSection(report) ? listAsNeededLines(report, formatTime) : []),
  ];
};

/** Uses absolute dates only, because the text is read on a later day. */
export const formatReportText = (
  { member, range, medicines }: Report,
  formatTime: FormatTime,
): string => {
  const heading = [
    joinDetails(
      formatReportTitle(member),
      member.birthYear !== null && t('born', { year: member.birthYear }),
    ),
    formatReportRange(range),
  ];
  const sections = medicines.map(report => listMedicineLines(report, formatTime));
  return [heading, ...sections, [t('source')]].map(lines => lines.join('\n')).join('\n\n');
};
