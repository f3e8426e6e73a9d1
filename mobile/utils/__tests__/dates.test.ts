import { DAY_MS, HOUR_MS } from '@lvm/core';
import {
  hoursAndMinutes,
  hoursMinutesAndSeconds,
  minutesAndSeconds,
} from '../dates';

test.each([
  [0, '00:00', '00:00:00', '0:00'],
  [1, '00:01', '00:00:01', '0:01'],
  [59_001, '00:01', '00:01:00', '1:00'],
  [HOUR_MS - 1000, '01:00', '00:59:59', '59:59'],
  [DAY_MS + HOUR_MS + 1, '25:01', '25:00:01', '1500:01'],
])('a wait of %d ms reads %s, %s and %s', (ms, ...faces) => {
  const formats = [hoursAndMinutes, hoursMinutesAndSeconds, minutesAndSeconds];
  expect(formats.map(format => format(ms))).toEqual(faces);
});
