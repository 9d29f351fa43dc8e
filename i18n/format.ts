import {
  differenceInCalendarDays,
  differenceInMinutes,
  format as formatDate,
  isSameYear,
  parseISO,
} from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';

import { roundProgress } from '@/domain/progress';

import { i18n, type Language } from '.';

/** An ISO date (read as a local day), an ISO timestamp, epoch milliseconds or a Date. */
export type DateInput = string | number | Date;

const LOCALES = {
  en: { tag: 'en-GB', dateLocale: enGB, dayPattern: 'd MMM', weekdayPattern: 'EEE' },
  de: { tag: 'de-DE', dateLocale: de, dayPattern: 'd. MMM', weekdayPattern: 'EEEEEE' },
};
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const NO_BREAK_SPACE = '\u00A0';

function toDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

/** Of Intl, this uses only the decimal NumberFormat, which Hermes has on Android and iOS. */
function createFormatter(language: Language) {
  const { tag, dateLocale, dayPattern, weekdayPattern } = LOCALES[language];
  const t = i18n.getFixedT(language);
  const numberFormats = new Map<number, Intl.NumberFormat>();
  const centimeterFormat = new Intl.NumberFormat(tag, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    const numberFormat =
      numberFormats.get(maximumFractionDigits) ??
      new Intl.NumberFormat(tag, { maximumFractionDigits });
    numberFormats.set(maximumFractionDigits, numberFormat);
    return numberFormat.format(value);
  }

  function formatQuantity(value: number, unit: string, maximumFractionDigits = 0): string {
    return `${formatNumber(value, maximumFractionDigits)}${NO_BREAK_SPACE}${unit}`;
  }

  function formatPattern(input: DateInput, pattern: string): string {
    return formatDate(toDate(input), pattern, { locale: dateLocale });
  }

  function formatFullDate(input: DateInput): string {
    return formatPattern(input, `${dayPattern} yyyy`);
  }

  function formatShortDate(input: DateInput, now = new Date()): string {
    return isSameYear(toDate(input), now)
      ? formatPattern(input, dayPattern)
      : formatFullDate(input);
  }

  function formatTime(input: DateInput): string {
    return formatPattern(input, 'HH:mm');
  }

  function formatRelativeDay(input: DateInput, now = new Date()): string {
    const dayCount = differenceInCalendarDays(now, toDate(input));
    if (dayCount === 0) return t('common.time.today');
    if (dayCount === 1) return t('common.time.yesterday');
    if (dayCount > 1 && dayCount < 7) return formatPattern(input, 'EEEE');
    return formatShortDate(input, now);
  }

  function formatDayAndTime(input: DateInput, now = new Date()): string {
    return `${formatRelativeDay(input, now)}, ${formatTime(input)}`;
  }

  return {
    language,
    formatNumber,
    formatQuantity,
    formatTime,
    /** 15 Jan 2027 */
    formatDate: formatFullDate,
    /** 15 Jan; with the year unless it is the current one. */
    formatShortDate,
    /** today, yesterday, Friday, 15 Jan */
    formatRelativeDay,
    /** today, 10:42 */
    formatDayAndTime,

    /** Fri 15 Jan */
    formatWeekdayDate(input: DateInput): string {
      return `${formatPattern(input, weekdayPattern)} ${formatShortDate(input)}`;
    },

    /** 15 Jan 2027, 10:42 */
    formatDateTime(input: DateInput): string {
      return `${formatFullDate(input)}, ${formatTime(input)}`;
    },

    /** just now, 5 min ago, 3 h ago, then as formatDayAndTime. */
    formatRelativeTime(input: DateInput, now = new Date()): string {
      const minuteCount = differenceInMinutes(now, toDate(input));
      if (minuteCount < 1) return t('common.time.justNow');
      if (minuteCount < 60) return t('common.time.minutesAgo', { count: minuteCount });
      const hourCount = Math.floor(minuteCount / 60);
      if (hourCount < 6) return t('common.time.hoursAgo', { count: hourCount });
      return formatDayAndTime(input, now);
    },

    /** Always in metres: 186.4 m, 1,240 m. */
    formatLength(lengthM: number, maximumFractionDigits = Math.abs(lengthM) < 1000 ? 1 : 0) {
      return formatQuantity(lengthM, 'm', maximumFractionDigits);
    },

    /** 0.60 m: always to the centimetre. */
    formatMeasurement(lengthM: number): string {
      return `${centimeterFormat.format(lengthM)}${NO_BREAK_SPACE}m`;
    },

    /** 210 m, 2.4 km */
    formatCompactLength(lengthM: number): string {
      return Math.abs(lengthM) < 999.5
        ? formatQuantity(lengthM, 'm')
        : formatQuantity(lengthM / 1000, 'km', 1);
    },

    /** 840 m², 2.35 ha */
    formatArea(areaM2: number): string {
      return areaM2 < 10_000
        ? formatQuantity(areaM2, 'm²', areaM2 < 100 ? 1 : 0)
        : formatQuantity(areaM2 / 10_000, 'ha', 2);
    },

    formatBytes(byteCount: number): string {
      const unitIndex = Math.min(
        Math.floor(Math.log2(Math.max(byteCount, 1)) / 10),
        BYTE_UNITS.length - 1,
      );
      const value = byteCount / 1024 ** unitIndex;
      return formatQuantity(value, BYTE_UNITS[unitIndex] ?? '', value < 10 ? 1 : 0);
    },

    /** `percent` is 0 to 100. Unfinished work never rounds up to 100%. */
    formatPercent(percent: number): string {
      const rounded = roundProgress(percent);
      return language === 'de' ? formatQuantity(rounded, '%') : `${formatNumber(rounded)}%`;
    },

    /** The initial text of a number field; parseDecimal never finds it ambiguous. */
    formatDecimalInput(value: number | null | undefined): string {
      if (value === null || value === undefined) return '';
      return String(Number(value.toFixed(2))).replace('.', language === 'de' ? ',' : '.');
    },
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

const formatters: Partial<Record<Language, Formatter>> = {};

export function getFormatter(language: Language): Formatter {
  return (formatters[language] ??= createFormatter(language));
}
