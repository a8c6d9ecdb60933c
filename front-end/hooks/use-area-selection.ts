import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { MAX_AREA_COUNT } from '@/constants/limits';
import { AREAS, type Area } from '@/types/journal';

const PICK_BLOCKED_MESSAGE = 'Four is the most. Drop one first.';

export type AreaSelection = ReturnType<typeof useAreaSelection>;

export function useAreaSelection(initialAreas: Area[]) {
  const [areas, setAreas] = useState(initialAreas);
  const [isPickBlocked, setIsPickBlocked] = useState(false);

  function toggleArea(toggledArea: Area) {
    const nextAreas = AREAS.filter((area) => areas.includes(area) !== (area === toggledArea));
    const exceedsLimit = nextAreas.length > MAX_AREA_COUNT;
    setIsPickBlocked(exceedsLimit);
    if (exceedsLimit) AccessibilityInfo.announceForAccessibility(PICK_BLOCKED_MESSAGE);
    else setAreas(nextAreas);
  }

  const countMessage = areas.length === 0 ? 'Pick at least one' : `${areas.length} picked`;
  const statusMessage = isPickBlocked ? PICK_BLOCKED_MESSAGE : countMessage;
  return { areas, toggleArea, isPickBlocked, statusMessage };
}
