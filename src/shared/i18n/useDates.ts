import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { enUS } from 'date-fns/locale/en-US';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../device/useDevice';

type Moment = Date | string;

interface Dates {
  /** "6:42 pm" or "18:42", as the phone is set. */
  time(moment: Moment): string;
  /** "7 January", with the year unless it is this one. */
  date(moment: Moment): string;
  /** "Thursday, 7 January". */
  weekdayAndDate(moment: Moment): string;
  /** "Today", "Yesterday", a weekday within the week, and then the date. */
  day(moment: Moment): string;
  /** The time for today, and the day otherwise. */
  timeOrDay(moment: Moment): string;
}

export function useDates(): Dates {
  const { t } = useTranslation();
  const { locale } = useDevice();

  const dates: Dates = {
    // Hindi is written with "am" and "pm" too, where date-fns has formal words.
    time: moment =>
      format(moment, locale.uses24HourClock() ? 'HH:mm' : 'h:mm aaa', { locale: enUS }),
    date: moment => format(moment, isThisYear(moment) ? 'd MMMM' : 'd MMMM yyyy'),
    weekdayAndDate: moment => format(moment, 'EEEE, d MMMM'),
    day(moment) {
      const daysAgo = differenceInCalendarDays(new Date(), moment);

      if (daysAgo === 0) return t('common.today');
      if (daysAgo === 1) return t('common.yesterday');
      return daysAgo > 1 && daysAgo < 7 ? format(moment, 'EEEE') : dates.date(moment);
    },
    timeOrDay: moment => (isToday(moment) ? dates.time(moment) : dates.day(moment)),
  };

  return dates;
}
