import fc from 'fast-check';

// A fixed seed makes property tests repeatable. Set PROPERTY_SEED to try other inputs.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
