import dayjs from 'dayjs';

/** A settable clock, so that the sample forms are dated across the previous week. */
export class SampleClock {
  private time: Date;

  constructor(private readonly today: Date) {
    this.time = today;
  }

  getTime(): Date {
    return this.time;
  }

  setTime(daysAgo: number, hour: number, minute: number): void {
    this.time = dayjs(this.today).subtract(daysAgo, 'day').hour(hour).minute(minute).toDate();
  }
}
