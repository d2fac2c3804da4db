import {
  advanceTime,
  getButton,
  INCLUDE_HIDDEN,
  launchOnBoard,
  pressButton,
} from '@fivebar/test/support';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

const SPIN_TIMEOUT_MS = 4000;
const COUNTERS = [
  { name: 'Ana', colorHex: '#FF6B5E', emoji: '🦊' },
  { name: 'Ben', colorHex: '#FFC83D' },
  { name: 'Chloé', colorHex: '#4FD08A' },
];

function openWheel() {
  pressButton('Random wheel');
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 440 } },
  });
}

async function launchOnWheel(settings = {}) {
  const services = await launchOnBoard({ counters: COUNTERS }, settings);
  openWheel();
  return services;
}

function queryWheelText(text) {
  return within(screen.getByRole('img')).queryByText(text, INCLUDE_HIDDEN);
}

async function spinToIndex({ randomSource }, index, buttonName = 'Spin') {
  randomSource.queuedValues.push(index);
  pressButton(buttonName);
  await advanceTime(SPIN_TIMEOUT_MS);
}

describe('the slices', () => {
  test("have the counters' colors, in position order", async () => {
    await launchOnWheel();

    const fills = screen
      .UNSAFE_getAllByType(Path)
      .map(({ props }) => props.fill);
    expect(fills.join()).toContain('#FF6B5E,#FFC83D,#4FD08A');
  });

  test.each(['Ana', '🦊'])('show %s', async (text) => {
    await launchOnWheel();

    expect(queryWheelText(text)).not.toBeNull();
  });

  test('carry the names of 30 counters without emoji', async () => {
    const names = Array.from({ length: 30 }, (_, index) => `Team ${index + 1}`);
    await launchOnBoard({ counters: names });
    openWheel();

    expect(names.filter(queryWheelText)).toEqual(names);
  });

  test('omit emoji when they are hidden', async () => {
    await launchOnWheel({ showEmoji: false });

    expect(queryWheelText('🦊')).toBeNull();
  });
});

describe('a counter restored during a spin', () => {
  async function restoreCounterDuringSpin() {
    await launchOnBoard({ counters: COUNTERS });
    pressButton('Edit Chloé');
    pressButton(/^Delete/);
    openWheel();
    pressButton('Spin');
    pressButton('Undo');
    await advanceTime(SPIN_TIMEOUT_MS);
  }

  test('is absent from that spin', async () => {
    await restoreCounterDuringSpin();

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Wheel with 2 counters',
    );
  });

  test('joins the next spin', async () => {
    await restoreCounterDuringSpin();

    pressButton('Spin again');

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Wheel with 3 counters',
    );
  });
});

describe('a spin', () => {
  test('shows the name at the drawn index', async () => {
    const services = await launchOnWheel();

    await spinToIndex(services, 2);

    expect(screen.getByRole('heading', { name: 'Chloé' })).toBeOnTheScreen();
  });

  test('announces the name', async () => {
    const services = await launchOnWheel();

    await spinToIndex(services, 1);

    expect(services.screenReader.announcements).toEqual([
      'The wheel picked Ben',
    ]);
  });

  test('plays one haptic', async () => {
    const services = await launchOnWheel();

    await spinToIndex(services, 0);

    expect(services.haptics.playedEvents).toEqual(['wheelStopped']);
  });

  test('plays no haptic when the setting is off', async () => {
    const services = await launchOnWheel({ haptics: false });

    await spinToIndex(services, 0);

    expect(services.haptics.playedEvents).toEqual([]);
  });

  test('draws the index before the animation', async () => {
    const { randomSource } = await launchOnWheel();
    randomSource.queuedValues.push(1);

    pressButton('Spin');

    expect(randomSource.queuedValues).toEqual([]);
  });

  test('still runs after 3 seconds', async () => {
    await launchOnWheel();

    pressButton('Spin');
    await advanceTime(3000);

    expect(getButton('Spin')).toBeDisabled();
  });

  test('renders nothing while the wheel turns', async () => {
    await launchOnWheel();
    pressButton('Spin');
    const expectedProps = screen.getByRole('img').props;

    await advanceTime(3000);

    // A render of the screen would create a new props object.
    expect(screen.getByRole('img').props).toBe(expectedProps);
  });

  test('picks once when Spin is pressed twice', async () => {
    const { screenReader } = await launchOnWheel();

    pressButton('Spin');
    pressButton('Spin');
    await advanceTime(2 * SPIN_TIMEOUT_MS);

    expect(screenReader.announcements).toHaveLength(1);
  });

  test('announces a name that is picked twice in a row both times', async () => {
    const services = await launchOnWheel();

    await spinToIndex(services, 0);
    await spinToIndex(services, 0, 'Spin again');

    expect(services.screenReader.announcements).toEqual([
      'The wheel picked Ana',
      'The wheel picked Ana',
    ]);
  });

  test('announces nothing after the screen is left', async () => {
    const { screenReader } = await launchOnWheel();
    pressButton('Spin');
    await advanceTime(1000);

    pressButton('Back');
    await advanceTime(SPIN_TIMEOUT_MS);

    expect(screenReader.announcements).toEqual([]);
  });
});
