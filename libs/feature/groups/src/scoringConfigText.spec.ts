import { DEFAULT_GROUP_DRAFT } from '@fivebar/shared-domain';
import { createFormValues } from './groupForm';
import { getScoringConfigSummary } from './scoringConfigText';

describe('getScoringConfigSummary', () => {
  test.each([
    [{}, 'Highest wins'],
    [{ sortMode: 'asc' }, 'Lowest wins'],
    [{ initialScore: '20', targetScore: '0' }, 'Highest wins · From 20 · To 0'],
    [{ winnerRule: 'lowest', tracksRounds: true }, 'Lowest wins · Rounds'],
    [{ initialScore: 'ten', targetScore: '1.5' }, 'Highest wins'],
  ])('summarizes %j as "%s"', (fields, expectedSummary) => {
    const values = { ...createFormValues(DEFAULT_GROUP_DRAFT), ...fields };

    expect(getScoringConfigSummary(values)).toBe(expectedSummary);
  });
});
