import { TASKS_BY_AREA } from '@/content/tasks';
import { TOPIC_TERMS } from '@/content/topics';
import { AREAS, MOODS } from '@/types/journal';

import { listReasons, MAX_REASON_LENGTH } from '../create-reason-builder';

function listMentions(topic) {
  const { feelings = [], states = {}, subjects = {} } = TOPIC_TERMS[topic];
  const { subjectKind = 'concern', isPositive } = TOPIC_TERMS[topic];
  const feelingKind = isPositive ? 'positiveFeeling' : 'feeling';
  return [
    ...[...feelings, ...Object.keys(states)].map((label) => ({ kind: feelingKind, label })),
    ...Object.keys(subjects).map((label) => ({ kind: subjectKind, label })),
  ];
}

describe.each(MOODS)('listReasons at mood %i', (mood) => {
  const tasks = AREAS.flatMap((area) => TASKS_BY_AREA[area]).filter(
    (task) => mood > 2 || task.effort !== 'moderate',
  );

  it('keeps every unmatched reason within the length limit', () => {
    const reasons = tasks.flatMap((task) => listReasons({ task }, mood));

    expect(reasons.filter((reason) => reason.length > MAX_REASON_LENGTH)).toEqual([]);
  });

  it('has a reason that names the label for every topic of every task', () => {
    const unnamedLabels = tasks.flatMap((task) =>
      task.topics
        .flatMap(listMentions)
        .filter(
          (mention) =>
            !listReasons({ task, mention }, mood).some((reason) =>
              reason.toLowerCase().includes(mention.label),
            ),
        )
        .map(({ label }) => `${task.text}: ${label}`),
    );

    expect(unnamedLabels).toEqual([]);
  });
});
