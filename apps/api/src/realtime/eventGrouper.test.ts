import { describe, expect, it, vi } from 'vitest';
import { createEventGrouper } from './eventGrouper';

const createBusyGrouper = () => createEventGrouper(() => 10_000);

describe('an event grouper', () => {
  it('delays nothing on a quiet server', () => {
    expect(createEventGrouper(() => 100).joinGroup()).toBeUndefined();
  });

  it("puts a busy server's concurrent events in one group", () => {
    const grouper = createBusyGrouper();

    const groups = new Set([grouper.joinGroup(), grouper.joinGroup()]);

    expect([...groups]).toEqual([expect.any(Promise)]);
  });

  it('opens a new group after the previous one ran', async () => {
    const grouper = createBusyGrouper();
    const firstGroup = grouper.joinGroup();

    await firstGroup;

    expect(grouper.joinGroup()).not.toBe(firstGroup);
  });

  it('runs the waiting events before it reports being idle', async () => {
    const grouper = createBusyGrouper();
    const handleEvent = vi.fn();
    void grouper.joinGroup()?.then(handleEvent);

    await grouper.waitUntilIdle();

    expect(handleEvent).toHaveBeenCalled();
  });
});
