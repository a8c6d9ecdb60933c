/** Maximum text lengths in Unicode code points, the unit that the server counts. */
export const TextLimits = {
  moodNote: 500,
  planInput: 500,
  eveningHappened: 1000,
  eveningCarry: 500,
  dayLine: 140,
  reflection: 300,
  taskText: 120,
  taskReason: 160,
  recapWorked: 600,
  recapSuggestion: 300,
} as const;

export const MAX_AREA_COUNT = 4;
export const MAX_TASK_DURATION_MINUTES = 15;
