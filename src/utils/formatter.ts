import type { TFunction } from 'i18next';
import moment from 'moment-timezone';
import 'moment/locale/es';
import type { Language } from '@/services/api/schema';
import {
  type CalendarDate,
  countDaysBetween,
  countMinutesBetween,
  type DateRange,
  getDate,
  getTimeOfDay,
  type Instant,
  parseDate,
  type TimeOfDay,
} from './dates';

// Abbreviations lose their full stops, so that a date can end a sentence.
moment.updateLocale('es', {
  monthsShort: 'ene feb mar abr may jun jul ago sep oct nov dic'.split(' '),
  weekdaysShort: 'dom lun mar mié jue vie sáb'.split(' '),
});
// Loading a locale makes it the global default, which would move the start of the week.
moment.locale('en');

const dateFormats = {
  short: { en: 'ddd, MMM D', es: 'ddd D MMM' },
  long: { en: 'dddd, MMM D', es: 'dddd D MMM' },
  full: { en: 'dddd, MMMM D', es: 'dddd, D [de] MMMM' },
  withYear: { en: 'MMM D, YYYY', es: 'D MMM YYYY' },
  monthDay: { en: 'MMM D', es: 'D MMM' },
  month: { en: 'MMMM YYYY', es: 'MMMM YYYY' },
  shortMonth: { en: 'MMM YYYY', es: 'MMM YYYY' },
  monthName: { en: 'MMM', es: 'MMM' },
  weekday: { en: 'ddd', es: 'ddd' },
  fullWeekday: { en: 'dddd', es: 'dddd' },
  day: { en: 'D', es: 'D' },
} as const;

type DateStyle = keyof typeof dateFormats;

const minutesPerDay = 24 * 60;

interface FormatterOptions {
  timeZone: string;
  language: Language;
  uses24HourClock: boolean;
  t: TFunction;
}

/** Formats dates, times and numbers in the user's language and the organization's time zone. */
export class Formatter {
  constructor(readonly options: FormatterOptions) {}

  formatDate(date: CalendarDate, style: DateStyle = 'short'): string {
    const { language } = this.options;
    return parseDate(date)
      .locale(language)
      .format(dateFormats[style][language]);
  }

  formatDateOf(instant: Instant, style?: DateStyle): string {
    return this.formatDate(getDate(instant, this.options.timeZone), style);
  }

  /** "Jan 3 – 16", "Jan 31 – Feb 13" or "Jan 3". */
  formatDateRange({ startDate, endDate }: DateRange): string {
    if (startDate === endDate) return this.formatDate(startDate, 'monthDay');
    const isSameMonth = parseDate(startDate).isSame(
      parseDate(endDate),
      'month',
    );
    const isMonthFirst = this.options.language === 'en';
    const start = this.formatDate(
      startDate,
      isSameMonth && !isMonthFirst ? 'day' : 'monthDay',
    );
    const end = this.formatDate(
      endDate,
      isSameMonth && isMonthFirst ? 'day' : 'monthDay',
    );
    return `${start} – ${end}`;
  }

  formatTimeOfDay(time: TimeOfDay): string {
    return this.options.uses24HourClock
      ? time
      : moment.utc(time, 'HH:mm').format('h:mm\u00A0A');
  }

  /** "19:00 – 07:00⁺¹". An `endTime` at or before `startTime` is on the next day. */
  formatTimeOfDayRange(startTime: TimeOfDay, endTime: TimeOfDay): string {
    return `${this.formatTimeOfDay(startTime)} – ${this.formatTimeOfDay(endTime)}${endTime <= startTime ? '⁺¹' : ''}`;
  }

  /** 0 is Sunday. */
  formatWeekday(
    weekday: number,
    style: 'weekday' | 'fullWeekday' = 'weekday',
  ): string {
    const { language } = this.options;
    return moment
      .utc()
      .day(weekday)
      .locale(language)
      .format(dateFormats[style][language]);
  }

  /** "Every day" or "Mon, Wed". */
  formatWeekdays(weekdays: number[]): string {
    return weekdays.length === 7
      ? this.options.t('common.time.everyDay')
      : weekdays.map((weekday) => this.formatWeekday(weekday)).join(', ');
  }

  formatTime(instant: Instant): string {
    return this.formatTimeOfDay(getTimeOfDay(instant, this.options.timeZone));
  }

  /** "Mon, Jan 11, 07:00". */
  formatDateTime(instant: Instant, style?: DateStyle): string {
    return `${this.formatDateOf(instant, style)}, ${this.formatTime(instant)}`;
  }

  /** "07:00⁺¹" for a time on the day after `reference`. */
  formatTimeAfter(instant: Instant, reference: Instant): string {
    const { timeZone } = this.options;
    const dayOffset = countDaysBetween(
      getDate(reference, timeZone),
      getDate(instant, timeZone),
    );
    const superscript = String(dayOffset).replace(/\d/g, (digit) =>
      '⁰¹²³⁴⁵⁶⁷⁸⁹'.charAt(Number(digit)),
    );
    return this.formatTime(instant) + (dayOffset > 0 ? `⁺${superscript}` : '');
  }

  /** "19:00 – 07:00⁺¹". */
  formatTimeRange(start: Instant, end: Instant): string {
    return `${this.formatTime(start)} – ${this.formatTimeAfter(end, start)}`;
  }

  /** "Mon, Jan 11, 19:00 – 07:00⁺¹", for use in a sentence. Past a day, the end has its date too. */
  formatDateTimeRange(start: Instant, end: Instant): string {
    // A 24-hour shift has 25 hours when daylight saving time ends.
    const exceedsOneDay = countMinutesBetween(start, end) > minutesPerDay + 60;
    return `${this.formatDateTime(start)} – ${exceedsOneDay ? this.formatDateTime(end) : this.formatTimeAfter(end, start)}`;
  }

  /** "24h", "11h 54m" or "8m". */
  formatDuration(totalMinutes: number): string {
    if (totalMinutes < 0) return `−${this.formatDuration(-totalMinutes)}`;
    const { t } = this.options;
    const parts = {
      hours: Math.floor(totalMinutes / 60),
      minutes: totalMinutes % 60,
    };
    if (parts.minutes === 0) return t('common.time.hours', parts);
    return parts.hours === 0
      ? t('common.time.minutes', parts)
      : t('common.time.hoursAndMinutes', parts);
  }

  /** The largest whole unit: "8m", "3h" or "2 days". */
  formatApproximateDuration(minutes: number): string {
    if (minutes >= minutesPerDay)
      return this.options.t('common.time.days', {
        count: Math.floor(minutes / minutesPerDay),
      });
    return this.formatDuration(
      minutes < 60 ? Math.max(minutes, 1) : minutes - (minutes % 60),
    );
  }

  /** "just now" or "2h ago". */
  formatElapsed(instant: Instant, now: Instant): string {
    const { t } = this.options;
    const minutes = countMinutesBetween(instant, now);
    return minutes < 1
      ? t('common.time.justNow')
      : t('common.time.ago', {
          duration: this.formatApproximateDuration(minutes),
        });
  }

  formatNumber(value: number, maximumFractionDigits = 3): string {
    return value.toLocaleString(`${this.options.language}-US`, {
      maximumFractionDigits,
    });
  }

  /** "Chicago (CST)". */
  formatTimeZone(now: Instant, timeZone = this.options.timeZone): string {
    const city = timeZone
      .slice(timeZone.lastIndexOf('/') + 1)
      .replaceAll('_', ' ');
    const abbreviation = moment.tz(new Date(now), timeZone).zoneAbbr();
    return city === abbreviation ? city : `${city} (${abbreviation})`;
  }
}
