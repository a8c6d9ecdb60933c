import { create } from 'zustand';

export const useSyncStore = create(() => ({ isSyncing: false }));
