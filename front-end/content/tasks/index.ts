import type { Area } from '@/types/journal';

import { BODY_TASKS } from './body';
import { CREATIVITY_TASKS } from './creativity';
import { HOME_TASKS } from './home';
import type { LibraryTask } from './library-task';
import { MIND_TASKS } from './mind';
import { MONEY_TASKS } from './money';
import { PEOPLE_TASKS } from './people';
import { REST_TASKS } from './rest';
import { WORK_TASKS } from './work';

export const TASKS_BY_AREA: Record<Area, LibraryTask[]> = {
  Body: BODY_TASKS,
  Mind: MIND_TASKS,
  Work: WORK_TASKS,
  Home: HOME_TASKS,
  People: PEOPLE_TASKS,
  Money: MONEY_TASKS,
  Creativity: CREATIVITY_TASKS,
  Rest: REST_TASKS,
};
