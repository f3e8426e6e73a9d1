import { format } from 'date-fns/format';

export const formatDate = (time: string): string => format(time, 'd MMM yyyy');

export const formatDateTime = (time: string): string =>
  format(time, 'd MMM yyyy, HH:mm');
