const NAMES =
  `Ana Ben Chloé Dev Elif Finn Gus Hana Ivo Juno Kai Lena Milo Nora Omar
  Pia Quinn Rosa Sami Tess Uma Vik Wren Xavi Yara Zoe Arlo Bea Cy Dara`.split(
    /\s+/,
  );

const EMOJI = `🦊 🐝 🐢 🐳 🦄 🌸 🔥 🥝 🦕 🚀 🐙 🍋 🐼 🌵 🎸
  🦉 🍉 🌈 🐧 🍄 ⚽ 🎲 🦋 🌮 🐞 🦁 🍩 🌻 🐬 🎈`.split(/\s+/);

/** Returns counterCount named counters with emoji. Names get a number after the thirtieth. */
export function createSampleCounters(counterCount: number) {
  return Array.from({ length: counterCount }, (_, index) => {
    const name = NAMES[index % NAMES.length] ?? '';
    const cycleNumber = Math.floor(index / NAMES.length) + 1;
    return {
      name: cycleNumber === 1 ? name : `${name} ${cycleNumber}`,
      emoji: EMOJI[index % EMOJI.length] ?? null,
    };
  });
}
