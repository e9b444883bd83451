/** The source of the current time. Entry points hand it in, so that tests can advance it. */
export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };
