import { calculateQueueSize, limitQueueSize } from '../../src/domain/queue';

function calculateSize(counts, tier = 'premium') {
  const defaults = {
    dueCount: 0,
    backlogCount: 0,
    unseenCount: 500,
    introducedTodayCount: 0,
    rescheduledTodayCount: 0,
  };
  return calculateQueueSize({ ...defaults, ...counts }, 30, tier);
}

describe('calculateQueueSize', () => {
  it('subtracts the cards introduced today from the new-card setting', () => {
    expect(calculateSize({ introducedTodayCount: 12 }).newCount).toBe(18);
  });

  it('offers no more new cards than are unseen', () => {
    expect(calculateSize({ unseenCount: 4 }).newCount).toBe(4);
  });

  it('keeps the whole queue with a backlog of 100', () => {
    expect(calculateSize({ dueCount: 120, backlogCount: 100 })).toEqual({
      dueCount: 120,
      newCount: 30,
      catchUpDayCount: null,
    });
  });

  it('pauses new cards and takes a share of a backlog of 101', () => {
    expect(calculateSize({ dueCount: 121, backlogCount: 101 })).toEqual({
      dueCount: 70,
      newCount: 0,
      catchUpDayCount: 3,
    });
  });

  it('ends the day once the share of the backlog is done', () => {
    expect(calculateSize({ dueCount: 51, backlogCount: 31, rescheduledTodayCount: 70 })).toEqual({
      dueCount: 0,
      newCount: 0,
      catchUpDayCount: 3,
    });
  });

  it('estimates the catch-up of a free learner from the quota', () => {
    expect(calculateSize({ dueCount: 300, backlogCount: 300 }, 'free').catchUpDayCount).toBe(10);
  });
});

describe('limitQueueSize', () => {
  it('drops new cards before due cards', () => {
    expect(limitQueueSize({ dueCount: 12, newCount: 30 }, 18)).toEqual({
      dueCount: 12,
      newCount: 6,
    });
  });
});
