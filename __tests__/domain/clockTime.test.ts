import { createManualClock } from '../../dev/standIns/clock';
import { convertToEpochMs } from '../../src/domain/clockTime';

describe('convertToEpochMs', () => {
  it.each([
    ['a fixed offset', 'Asia/Seoul', '2027-03-02', '07:30', '2027-03-01T22:30:00.000Z'],
    ['a skipped time', 'America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
    ['a repeated time', 'America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
    [
      'a time after a change',
      'America/New_York',
      '2027-11-07',
      '02:00',
      '2027-11-07T07:00:00.000Z',
    ],
    [
      'a time before a change',
      'Pacific/Auckland',
      '2027-09-25',
      '20:00',
      '2027-09-25T08:00:00.000Z',
    ],
  ])('resolves %s in %s', (_description, timeZone, date, time, expectedTimestamp) => {
    const clock = createManualClock('2027-01-01T00:00:00Z', timeZone);

    const epochMs = convertToEpochMs(date, time, clock.getUtcOffsetMinutes);

    expect(new Date(epochMs).toISOString()).toBe(expectedTimestamp);
  });
});
