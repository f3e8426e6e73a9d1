import { timestamp, uuid } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- drizzle infers the column builders */

/** No time column has a default: time comes from the server's clock. */
export const time = () => timestamp({ withTimezone: true, precision: 3 });

export const recordId = () => uuid().primaryKey().defaultRandom();
