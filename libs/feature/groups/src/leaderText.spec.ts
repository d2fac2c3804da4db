import { DEFAULT_GROUP_DRAFT } from '@fivebar/shared-domain';
import { getLeaderText } from './leaderText';

const NAMES = ['Ana', 'Ben', 'Chloé', 'Maximiliana Wolfeschlegelstein'];

function getLeaderSentence(scores, draft = {}) {
  const counters = scores.map((score, position) => ({
    name: NAMES[position],
    score,
    position,
  }));
  return getLeaderText({
    ...DEFAULT_GROUP_DRAFT,
    ...draft,
    counters,
  });
}

describe('getLeaderText', () => {
  test.each([
    [[], 'Nobody here yet'],
    [[7], 'Ana is at 7'],
    [[7, 1210], 'Ben leads with 1,210'],
    [[-3, -9], 'Ana leads with −3'],
    [[20, 20], 'Tied at 20'],
    [[42, 1, 42], 'Ana and Chloé lead with 42'],
    [[5, 1, 1, 5], '2-way tie at 5'],
    [[5, 5, 5, 1], '3-way tie at 5'],
  ])('describes scores %j as "%s"', (scores, expectedSentence) => {
    expect(getLeaderSentence(scores)).toBe(expectedSentence);
  });

  test.each([
    [{ sortMode: 'asc' }, 'Ana leads with 4'],
    [{ winnerRule: 'lowest' }, 'Ana leads with 4'],
    [{ sortMode: 'asc', winnerRule: 'highest' }, 'Ben leads with 9'],
  ])('follows the winner rule of %j', (draft, expectedSentence) => {
    expect(getLeaderSentence([4, 9], draft)).toBe(expectedSentence);
  });
});
