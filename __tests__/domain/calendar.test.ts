import {
  addDays,
  getMonthStart,
  getUsualExamDate,
  getWeekStart,
  isWeekend,
} from '../../src/domain/calendar';

describe('calendar', () => {
  it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('starts the week of a Sunday on the Monday before', () => {
    expect(getWeekStart('2027-10-17')).toBe('2027-10-11');
  });

  it('moves from the 31st to the start of a shorter month', () => {
    expect(getMonthStart('2027-03-31', -1)).toBe('2027-02-01');
  });

  it('treats Saturday and Sunday as the weekend', () => {
    expect(['2027-10-15', '2027-10-16', '2027-10-17', '2027-10-18'].map(isWeekend)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  it.each([
    ['2027-03-02', '2027-11-27'],
    ['2027-11-28', '2028-11-25'],
  ])('on %s suggests the exam date %s', (today, expectedDate) => {
    expect(getUsualExamDate(today)).toBe(expectedDate);
  });
});
