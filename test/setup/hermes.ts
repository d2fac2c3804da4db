// Hermes lacks these built-ins, so code that uses them must fail under Node too.
Reflect.deleteProperty(Intl, 'Segmenter');
Reflect.deleteProperty(Array.prototype, 'toSorted');
