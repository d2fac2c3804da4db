import {
  advanceTime,
  createStoreWithGroup,
  launchWithRenderCounter,
  tapPlus,
} from '@fivebar/test/support';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

const SCORE_AND_BADGE = ['DeltaBadge', 'Text', 'CardScore', 'Text'];

/** Ana leads by a wide margin, and has been tapped once. */
async function launchAfterFirstTap({ counterCount = 4, ...draft } = {}) {
  const otherNames = Array.from(
    { length: counterCount - 1 },
    (_, index) => `Team ${index}`,
  );
  const { services } = await createStoreWithGroup({
    counters: ['Ana', ...otherNames],
    scores: [50],
    ...draft,
  });
  const renderCounter = await launchWithRenderCounter(services);
  tapPlus('Ana');
  return renderCounter;
}

describe('a repeated tap on +', () => {
  test.each([
    ['4 counters', {}],
    ['500 counters', { counterCount: 500 }],
    ['auto-sort', { sortMode: 'desc' }],
    ['a target score and rounds', { targetScore: 500, tracksRounds: true }],
  ])(
    'renders the score and the badge in one commit with %s',
    async (_, options) => {
      const { recordCommits } = await launchAfterFirstTap(options);

      const commits = await recordCommits(() => tapPlus('Ana'));

      expect(commits).toEqual([SCORE_AND_BADGE]);
    },
  );

  test('renders nothing for the pressed look', async () => {
    const { recordCommits } = await launchAfterFirstTap();

    const commits = await recordCommits(async () => {
      fireGestureHandler(getByGestureTestId('Add 1 to Ana'));
      await advanceTime(200);
    });

    expect(commits).toEqual([SCORE_AND_BADGE]);
  });

  test('renders nothing for the shake at the score limit', async () => {
    const { recordCommits } = await launchAfterFirstTap({ scores: [999_999] });

    expect(await recordCommits(() => tapPlus('Ana'))).toEqual([]);
  });

  test('renders the crown when the tap changes the leaders', async () => {
    const { recordCommits } = await launchAfterFirstTap({ scores: [3, 5] });

    const commits = await recordCommits(() => tapPlus('Ana'));

    expect(commits.flat()).toContain('LeaderCrown');
  });
});

test('renders no card again when a small board scrolls', async () => {
  const { recordCommits } = await launchAfterFirstTap({ counterCount: 12 });

  const commits = await recordCommits(() =>
    fireEvent.scroll(screen.getByTestId('counter-grid'), {
      nativeEvent: { contentOffset: { y: 600 } },
    }),
  );

  expect(commits.flat()).not.toContain('CounterCard');
});
