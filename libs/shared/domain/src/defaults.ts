import type { GroupDraft, Settings } from './models';

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  haptics: true,
  keepAwake: true,
  compact: false,
  showEmoji: true,
  confirmResets: true,
  activePalette: 'rainbow',
};

export const DEFAULT_QUICK_VALUES = [5, 10, 25, 50];

export const DEFAULT_GROUP_DRAFT: GroupDraft = {
  name: '',
  sortMode: 'manual',
  winnerRule: 'sortOrder',
  initialScore: 0,
  targetScore: null,
  tracksRounds: false,
};
