// Node takes its default locale from the environment at launch. Tests expect en-US formats.
for (const name of ['DateTimeFormat', 'NumberFormat']) {
  Intl[name] = class extends Intl[name] {
    constructor(locales = 'en-US', options) {
      super(locales, options);
    }
  };
}
