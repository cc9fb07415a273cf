import { minutesInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';

export const HOURS = range(24);
export const HOUR_HEIGHT = 54;
export const MINUTE_HEIGHT = HOUR_HEIGHT / minutesInHour;
export const TIME_AXIS_WIDTH = 46;
